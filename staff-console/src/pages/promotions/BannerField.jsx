import { mdiTrashCanOutline, mdiTrayArrowUp } from '@mdi/js';
import { useField } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import ImageInput from '../../components/ImageInput';
import BannerPreview from './BannerPreview';

/** `onUpload` triggers the mutation whose result is `upload`. */
export default function BannerField({ upload, onUpload }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [{ value: imagePath }, , { setValue }] = useField('image');

  async function handleSelect(file) {
    const { data } = await onUpload(file);

    if (data) {
      setValue(data.image);
    }
  }

  return (
    <>
      <div className="banner-field">
        <BannerPreview imagePath={imagePath} />
        <div>
          <div className="row">
            <Button
              icon={mdiTrayArrowUp}
              isBusy={upload.isLoading}
              onClick={() => inputRef.current.click()}
            >
              {t(
                imagePath
                  ? 'promotions.banner.replace'
                  : 'promotions.banner.upload',
              )}
            </Button>
            {imagePath && (
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('promotions.banner.remove')}
                onClick={() => setValue(null)}
              />
            )}
          </div>
          <p className="field__hint">{t('promotions.banner.hint')}</p>
        </div>
        <ImageInput ref={inputRef} onSelect={handleSelect} />
      </div>
      <ErrorNotice message={upload.error?.message} />
    </>
  );
}
