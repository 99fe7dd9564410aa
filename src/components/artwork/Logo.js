import { Image } from 'react-native';
import logoImage from '../../../assets/images/logo.png';

export default function Logo({ size = 36, style }) {
  return (
    <Image
      aria-hidden
      source={logoImage}
      style={[{ width: size, height: size }, style]}
    />
  );
}
