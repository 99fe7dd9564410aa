import { MAX_PRODUCT_IMAGE_COUNT } from '@calendula/domain/schemas/products.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import { savePublicImage } from '../../platform/media.js';
import {
  lockProductImages,
  tryLockCatalogShared,
  updateProductImages,
} from './queries.js';

function changeImages(
  { pool, clock },
  { productId, staff, action, getNewImages },
) {
  return runInTransaction(pool, async client => {
    if (!(await tryLockCatalogShared(client))) {
      throw new ApiError(
        409,
        'CATALOG_IMPORT_RUNNING',
        'A product import holds the catalog lock',
      );
    }
    const images = assertFound(
      await lockProductImages(client, productId),
      'PRODUCT_NOT_FOUND',
    );

    await updateProductImages(client, productId, getNewImages(images));
    await recordStaffAction(client, {
      staff,
      action,
      entityId: productId,
      now: clock.getNow(),
    });
  });
}

function appendImage(images, image) {
  const newImages = [...new Set([...images, image])];

  if (newImages.length > MAX_PRODUCT_IMAGE_COUNT) {
    throw new ApiError(
      422,
      'TOO_MANY_PRODUCT_IMAGES',
      `The product already has ${images.length} images`,
      {
        maxCount: MAX_PRODUCT_IMAGE_COUNT,
      },
    );
  }
  return newImages;
}

export async function addProductImage(context, { productId, staff, bytes }) {
  const image = await savePublicImage({
    mediaDirectory: context.config.mediaDirectory,
    collection: 'products',
    bytes,
  });

  await changeImages(context, {
    productId,
    staff,
    action: 'product.addImage',
    getNewImages: images => appendImage(images, image),
  });
}

/** The file stays: it is named by its content, so other products may use it. */
export function removeProductImage(context, { productId, staff, fileName }) {
  return changeImages(context, {
    productId,
    staff,
    action: 'product.removeImage',
    getNewImages: images =>
      images.filter(image => !image.endsWith(`/${fileName}`)),
  });
}
