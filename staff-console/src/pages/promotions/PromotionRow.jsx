import { formatFullDate } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { useDeletePromotionMutation } from '../../api/promotionsApi';
import Badge from '../../components/Badge';
import RowActions from '../../components/layout/RowActions';
import BannerPreview from './BannerPreview';

const STATE_TONES = { scheduled: 'info', running: 'success', ended: 'neutral' };

function getPromotionState({ startsAt, endsAt }, today) {
  if (today < startsAt) {
    return 'scheduled';
  }
  return today > endsAt ? 'ended' : 'running';
}

export default function PromotionRow({ promotion, today, onEdit }) {
  const { t } = useTranslation();
  const [deletePromotion, deletion] = useDeletePromotionMutation();
  const { id, title, cardBarcode } = promotion;
  const state = getPromotionState(promotion, today);

  return (
    <tr>
      <td className="admin-table__banner">
        <BannerPreview imagePath={promotion.image} />
      </td>
      <td className="admin-table__title">
        <strong>{title}</strong>
        <p className="secondary">
          {t('products.count', { count: promotion.productCount })}
        </p>
        <span className="badges">
          <Badge tone={STATE_TONES[state]}>
            {t(`promotions.states.${state}`)}
          </Badge>
          {promotion.personal && (
            <Badge tone="accent">
              {t('common.personalCard', { cardBarcode })}
            </Badge>
          )}
        </span>
      </td>
      <td>
        <time dateTime={promotion.startsAt}>
          {formatFullDate(promotion.startsAt)}
        </time>
        &nbsp;–{' '}
        <time dateTime={promotion.endsAt}>
          {formatFullDate(promotion.endsAt)}
        </time>
      </td>
      <RowActions
        name={title}
        deletionWarning={t('promotions.deletionWarning')}
        deletion={deletion}
        onEdit={onEdit}
        onDelete={() => deletePromotion(id)}
      />
    </tr>
  );
}
