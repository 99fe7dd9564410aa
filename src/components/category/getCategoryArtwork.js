import { colors, packTints } from '../../styles/colors';
import { getPackType } from '../../utils/getPackType';

// Categories come from the chain's import, so they are recognized by name. In display order.
const ARTWORKS = [
  { pattern: /^лекарств/i, icon: 'pill', tone: 'accent', packType: 'bottle' },
  {
    pattern: /хроническ/i,
    icon: 'heart-pulse',
    tone: 'error',
    packType: 'pen',
  },
  { pattern: /госпитальн/i, icon: 'needle', tone: 'info', packType: 'vial' },
  {
    pattern: /^мед.*(техника|изделия)/i,
    icon: 'stethoscope',
    tone: 'success',
    packType: 'monitor',
  },
  {
    pattern: /косметика/i,
    icon: 'spa-outline',
    tone: 'error',
    packType: 'jar',
  },
  {
    pattern: /^(мама|мать) и /i,
    icon: 'baby-carriage',
    tone: 'info',
    packType: 'diapers',
  },
  {
    pattern: /за больными/i,
    icon: 'hand-heart-outline',
    tone: 'success',
    packType: 'tube',
  },
  {
    pattern: /образ жизни|^витамины/i,
    icon: 'leaf',
    tone: 'accent',
    packType: 'dropper',
  },
];

const TINTS_BY_TONE = {
  accent: colors.accentTintStrong,
  error: colors.errorTint,
  info: colors.infoTint,
  success: colors.successTint,
};

/** Returns `{icon, tone, tint, packType, sortIndex}`. An unrecognized category has no icon or tone. */
export function getCategoryArtwork({ name }) {
  const index = ARTWORKS.findIndex(({ pattern }) => pattern.test(name));

  if (index === -1) {
    const packType = getPackType(name);
    return { packType, tint: packTints[packType], sortIndex: ARTWORKS.length };
  }

  const { icon, tone, packType } = ARTWORKS[index];
  return { icon, tone, packType, tint: TINTS_BY_TONE[tone], sortIndex: index };
}
