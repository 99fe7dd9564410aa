import { parseScannedCode } from '@calendula/domain/barcodes.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useGetProductByBarcodeQuery } from '../../api/productsApi';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

/** Looks one code up at a time, and replaces the screen with the product that it finds. */
export default function useBarcodeLookup() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pharmacyId = useSelector(selectFavoritePharmacyId);
  const [code, setCode] = useState(null);
  const query = useGetProductByBarcodeQuery(
    code ? { code, pharmacyId } : skipToken,
  );

  // A barcode can be reassigned, so a stored match is used only after the request has failed.
  const isSettled = code !== null && !query.isFetching;
  const product = isSettled ? query.currentData : undefined;

  useEffect(() => {
    if (product && isFocused) {
      navigation.replace('Product', {
        productId: product.id,
        initialProduct: product,
      });
    }
  }, [navigation, product, isFocused]);

  return {
    code,
    isPending: query.isFetching,
    error: isSettled && !product ? query.error : undefined,
    // The camera reports codes many times a second: the first valid one holds until clearCode.
    handleScan: rawText =>
      setCode(currentCode => currentCode ?? parseScannedCode(rawText)),
    submitCode: text => setCode(parseScannedCode(text)),
    retryLookup: () => query.refetch(),
    clearCode: () => setCode(null),
  };
}
