import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import PackDrawing from '../../components/artwork/PackDrawing';
import LanguageSwitch from '../../components/form/LanguageSwitch';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

const ARTWORK_ASPECT_RATIO = 1.6;

/** Fills the height that the rest of the screen leaves, and scales the artwork to fit. */
export default function OnboardingHero() {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });

  const height = Math.min(bounds.height, bounds.width / ARTWORK_ASPECT_RATIO);
  const packSize = height * 0.42;

  return (
    <View style={styles.hero}>
      <LanguageSwitch style={styles.languageSwitch} />
      <View
        style={styles.bounds}
        onLayout={event => setBounds(event.nativeEvent.layout)}
      >
        <View style={[styles.artwork, { height }]}>
          <View style={[styles.circle, styles.outerCircle]}>
            <View style={[styles.circle, styles.innerCircle]}>
              <Logo size={height * 0.59} />
            </View>
          </View>
          <PackDrawing type="bottle" size={packSize} style={styles.bottle} />
          <PackDrawing type="blister" size={packSize} style={styles.blister} />
          <PackDrawing type="box" size={packSize} style={styles.box} />
          <PackDrawing type="jar" size={packSize} style={styles.jar} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.accentTint,
  },
  languageSwitch: { alignSelf: 'flex-end', marginRight: spacing.lg },
  bounds: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 104,
  },
  artwork: {
    position: 'absolute',
    alignItems: 'center',
    aspectRatio: ARTWORK_ASPECT_RATIO,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.round,
  },
  outerCircle: { height: '100%', backgroundColor: colors.accentTintStrong },
  innerCircle: { height: '72%', backgroundColor: colors.surface },
  bottle: {
    position: 'absolute',
    top: '4%',
    left: '3%',
    transform: [{ rotate: '-10deg' }],
  },
  blister: {
    position: 'absolute',
    top: '7%',
    right: '3%',
    transform: [{ rotate: '22deg' }],
  },
  box: { position: 'absolute', bottom: '1%', left: '5%' },
  jar: { position: 'absolute', right: '4%', bottom: '1%' },
});
