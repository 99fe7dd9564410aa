import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import {
  useCreatePromotionMutation,
  useGetPromotionQuery,
  useUpdatePromotionMutation,
  useUploadBannerMutation,
} from '../../api/promotionsApi';
import Dialog from '../../components/dialogs/Dialog';
import FormDialog from '../../components/dialogs/FormDialog';
import FormField from '../../components/form/FormField';
import QueryFallback from '../../components/QueryFallback';
import BannerField from './BannerField';
import {
  createEmptyPromotionValues,
  promotionFormSchema,
  toPromotionValues,
} from './promotionForm';
import PromotionProducts from './PromotionProducts';

/** A null `promotionId` creates a promotion. */
export default function PromotionDialog({ promotionId, today, onClose }) {
  const { t } = useTranslation();
  const query = useGetPromotionQuery(promotionId ?? skipToken);
  const [createPromotion] = useCreatePromotionMutation();
  const [updatePromotion] = useUpdatePromotionMutation();
  const [uploadBanner, bannerUpload] = useUploadBannerMutation();

  const promotion = query.currentData;
  const title = t(promotionId ? 'promotions.edit' : 'promotions.create');

  function savePromotion(input) {
    return promotionId
      ? updatePromotion({ ...input, id: promotionId })
      : createPromotion(input);
  }

  if (promotionId && !promotion) {
    return (
      <Dialog title={title} size="large" onClose={onClose}>
        <div className="dialog__body">
          <QueryFallback query={query} />
        </div>
      </Dialog>
    );
  }

  return (
    <FormDialog
      title={title}
      size="large"
      successMessage={t('promotions.saved')}
      initialValues={
        promotion
          ? toPromotionValues(promotion)
          : createEmptyPromotionValues(today)
      }
      schema={promotionFormSchema}
      isBusy={bannerUpload.isLoading}
      onSubmit={savePromotion}
      onClose={onClose}
    >
      <div className="promotion-form">
        <div className="stack">
          <FormField name="title" label={t('common.fields.title')} />
          <FormField
            name="description"
            as="textarea"
            rows={2}
            label={t('promotions.fields.description')}
          />
          <div className="field-row">
            <FormField
              name="startsAt"
              type="date"
              label={t('promotions.fields.firstDay')}
            />
            <FormField
              name="endsAt"
              type="date"
              label={t('common.fields.lastDay')}
            />
          </div>
          <FormField
            name="cardBarcode"
            inputMode="numeric"
            label={t('common.fields.card')}
            hint={t('common.fields.cardHint')}
          />
          <BannerField upload={bannerUpload} onUpload={uploadBanner} />
        </div>
        <PromotionProducts />
      </div>
    </FormDialog>
  );
}
