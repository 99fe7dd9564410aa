import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '@calendula/domain/schemas/mapBridge.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import IconButton from '../view/IconButton';
import useLocate from './useLocate';

const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 180;

/** The buttons and the attribution, drawn in the part of the map that `padding` leaves visible. */
export default function MapControls({
  padding,
  zoom,
  locateLabel,
  legend,
  onZoomChange,
  onLocate,
}) {
  const { t } = useTranslation();
  const { locateDevice, isLocating } = useLocate(onLocate);
  const [hasZoomButtons, setHasZoomButtons] = useState(true);

  function handleLayout({ nativeEvent }) {
    setHasZoomButtons(nativeEvent.layout.height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS);
  }

  return (
    <View style={[styles.overlay, padding]} onLayout={handleLayout}>
      <View style={styles.captions}>
        {legend && <View style={styles.caption}>{legend}</View>}
        <View style={styles.caption}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t('pharmacies.map.attribution')}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="crosshairs-gps"
        label={locateLabel}
        variant="surface"
        disabled={isLocating}
        style={styles.button}
        onPress={locateDevice}
      />
      {hasZoomButtons && (
        <>
          <IconButton
            icon="plus"
            label={t('pharmacies.map.zoomIn')}
            variant="surface"
            disabled={zoom === MAX_MAP_ZOOM}
            style={styles.button}
            onPress={() => onZoomChange(1)}
          />
          <IconButton
            icon="minus"
            label={t('pharmacies.map.zoomOut')}
            variant="surface"
            disabled={zoom === MIN_MAP_ZOOM}
            style={styles.button}
            onPress={() => onZoomChange(-1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    alignItems: 'flex-end',
    gap: 6,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  button: { borderWidth: 1, borderColor: colors.border },
  captions: {
    position: 'absolute',
    right: 0,
    bottom: spacing.xs,
    left: 0,
    alignItems: 'flex-start',
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    opacity: 0.92,
  },
});
