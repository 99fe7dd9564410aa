import { Image } from 'react-native';
import ampoules from '../../../assets/images/pack-ampoules.png';
import blister from '../../../assets/images/pack-blister.png';
import bottle from '../../../assets/images/pack-bottle.png';
import box from '../../../assets/images/pack-box.png';
import diapers from '../../../assets/images/pack-diapers.png';
import dropper from '../../../assets/images/pack-dropper.png';
import jar from '../../../assets/images/pack-jar.png';
import monitor from '../../../assets/images/pack-monitor.png';
import pen from '../../../assets/images/pack-pen.png';
import tube from '../../../assets/images/pack-tube.png';
import vial from '../../../assets/images/pack-vial.png';

const PACK_IMAGES = {
  ampoules,
  blister,
  bottle,
  box,
  diapers,
  dropper,
  jar,
  monitor,
  pen,
  tube,
  vial,
};

export default function PackDrawing({ type, size, style }) {
  return (
    <Image
      aria-hidden
      source={PACK_IMAGES[type]}
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}
