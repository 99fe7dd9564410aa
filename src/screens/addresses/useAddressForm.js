import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { coordinatesShape } from '@calendula/domain/schemas/common.js';
import { addressInputSchema } from '@calendula/domain/schemas/users.js';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  useCreateAddressMutation,
  useUpdateAddressMutation,
} from '../../api/usersApi';
import { isOnMap } from '../../components/map/isOnMap';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import useWrite from '../../hooks/useWrite';
import { cartAddressSelected } from '../../redux/slices/cartSlice';
import { selectPosition } from '../../redux/slices/locationSlice';
import { showToast } from '../../utils/showToast';

const formSchema = addressInputSchema
  .omit({ lat: true, lng: true })
  .extend({ point: z.object(coordinatesShape, 'invalidPoint') })
  .transform(({ point, ...fields }) => ({ ...fields, ...point }));

function createInitialValues(address, position) {
  const devicePoint = position && isOnMap(position) ? position : null;

  return {
    line: address?.line ?? '',
    apartment: address?.apartment ?? '',
    comment: address?.comment ?? '',
    point: address ? { lat: address.lat, lng: address.lng } : devicePoint,
  };
}

/** Edits `address`, or creates one without it. */
export default function useAddressForm({ address, selectForCart }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const position = useSelector(selectPosition);
  const requireSignIn = useRequireSignIn();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [initialValues] = useState(() =>
    createInitialValues(address, position),
  );
  const [isSaved, setIsSaved] = useState(false);

  function handleSaved({ id }) {
    if (selectForCart) {
      dispatch(cartAddressSelected(id));
    }
    showToast(t('addresses.form.saved'));
    setIsSaved(true);
  }

  const [saveAddress, { isPending }] = useWrite(
    fields =>
      address
        ? updateAddress({ id: address.id, ...fields })
        : createAddress(fields),
    { onSuccess: handleSaved },
  );

  const form = useFormik({
    initialValues,
    validate: createFormValidator(formSchema),
    onSubmit: values =>
      requireSignIn(() => saveAddress(formSchema.parse(values))),
  });

  return { form, isSaving: isPending, isSaved };
}
