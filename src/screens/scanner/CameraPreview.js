import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/view/IconButton';
import useServices from '../../hooks/useServices';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/layout';
import Viewfinder from './Viewfinder';

export default function CameraPreview({ cameraAccess, lookup }) {
  const { t } = useTranslation();
  const { CodeScannerView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.preview}>
      {cameraAccess.status === 'granted' && (
        <CodeScannerView
          isActive={cameraAccess.isVisible}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onCodeScanned={lookup.handleScan}
          onError={cameraAccess.handleError}
        />
      )}
      <Viewfinder hasHint={lookup.code === null}>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          variant={isTorchOn ? 'primary' : 'surface'}
          size={sizes.button}
          label={t('scanner.torch')}
          style={styles.torch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Viewfinder>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  torch: { borderRadius: radii.round },
});
