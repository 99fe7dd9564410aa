import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../styles/typography';
import AppText from './AppText';

// Trans parses tags after interpolation, so `values` are escaped before it and unescaped after.
const TRANSLATION_OPTIONS = { interpolation: { escapeValue: true } };

/** Draws a translation that contains `<b>` tags. */
export default function RichText({ i18nKey, values, count, ...textProps }) {
  const { t } = useTranslation();

  return (
    <AppText {...textProps}>
      <Trans
        shouldUnescape
        t={t}
        i18nKey={i18nKey}
        values={values}
        count={count}
        tOptions={TRANSLATION_OPTIONS}
        components={{ b: <Text style={styles.bold} /> }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
});
