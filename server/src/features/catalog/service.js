import { parseScannedCode } from '@calendula/domain/barcodes.js';
import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { assertFound } from '../../platform/errors.js';
import {
  findProduct,
  findProductByBarcode,
  findProductKeys,
  listAnalogues,
  listCategories,
  listProductsByName,
  listProductStock,
} from './queries.js';
import { buildBarcodeQuery } from './textQuery.js';

const MAX_VARIANT_COUNT = 50;

const collator = new Intl.Collator('ru', { numeric: true });

function assertProductFound(product) {
  return assertFound(product, 'PRODUCT_NOT_FOUND');
}

export async function getCategories(client) {
  const categories = await listCategories(client);

  return categories.sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

export async function getProduct(client, productId, pricing) {
  return assertProductFound(await findProduct(client, productId, pricing));
}

export async function getProductByBarcode(client, rawCode, pricing) {
  const gtin = parseScannedCode(rawCode);

  return assertProductFound(
    gtin &&
      (await findProductByBarcode(client, buildBarcodeQuery(gtin), pricing)),
  );
}

export async function getAnalogues(client, productId, pricing) {
  const { analogueKey } = assertProductFound(
    await findProductKeys(client, productId),
  );

  return analogueKey
    ? listAnalogues(client, { productId, analogueKey }, pricing)
    : [];
}

// A numeric collator compares `0,25` and `0,5` as the integers 25 and 5.
function createSortableLabel(label) {
  return label.replace(/\d+(,\d+)?/g, number =>
    Number(number.replace(',', '.')).toFixed(4),
  );
}

/** Returns one product for each other form, dosage and pack of the same name. */
export async function getVariants(client, productId, pricing) {
  const product = assertProductFound(await findProductKeys(client, productId));
  const sameNameProducts = await listProductsByName(
    client,
    product.nameKey,
    pricing,
  );

  const variants = new Map();
  for (const variant of [product, ...sameNameProducts]) {
    const label = createSortableLabel(formatProductDetails(variant));
    variants.set(label, variants.get(label) ?? variant);
  }

  return [...variants]
    .slice(1, MAX_VARIANT_COUNT + 1)
    .sort(([firstLabel], [secondLabel]) =>
      collator.compare(firstLabel, secondLabel),
    )
    .map(([, variant]) => variant);
}

export async function getProductStock(client, productId, pricing) {
  assertProductFound(await findProductKeys(client, productId));

  return listProductStock(client, productId, pricing);
}
