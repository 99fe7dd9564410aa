import { MAX_LINE_QTY } from '@calendula/domain/cartLines.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import usePulseStyle from '../../hooks/usePulseStyle';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';
import IconButton from '../view/IconButton';
import QuantitySheet from './QuantitySheet';

/** Decreasing a `qty` of 1 calls `onChange(0)`. */
export default function QuantityStepper({ qty, productName, onChange, style }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const pulseStyle = usePulseStyle(qty);

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        iconSize={sizes.iconSmall}
        variant="text"
        label={t('common.quantity.decrease', { name: productName })}
        onPress={() => onChange(qty - 1)}
      />
      <AppPressable
        aria-label={t('common.quantity.edit', { name: productName, qty })}
        aria-live="polite"
        style={styles.count}
        onPress={() => setIsEditing(true)}
      >
        <Animated.View style={pulseStyle}>
          <AppText
            variant="subtitle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {qty}
          </AppText>
        </Animated.View>
      </AppPressable>
      <IconButton
        icon="plus"
        iconSize={sizes.iconSmall}
        variant="text"
        label={t('common.quantity.increase', { name: productName })}
        disabled={qty >= MAX_LINE_QTY}
        onPress={() => onChange(qty + 1)}
      />
      {isEditing && (
        <QuantitySheet
          qty={qty}
          productName={productName}
          onSubmit={onChange}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    width: sizes.stepperWidth,
    borderRadius: radii.control,
    backgroundColor: colors.accentTintStrong,
  },
  count: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
});
