import { createFormValidator } from '@calendula/domain/client/createFormValidator.js';
import { formatPhone } from '@calendula/domain/phone.js';
import { contactSchema } from '@calendula/domain/schemas/users.js';
import { useFormik } from 'formik';
import { useSelector } from 'react-redux';
import { useUpdateMeMutation } from '../../api/usersApi';
import useWrite from '../../hooks/useWrite';
import { selectUser } from '../../redux/slices/sessionSlice';

export default function useContactForm(onSaved) {
  const user = useSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();
  const [saveContact, { isPending }] = useWrite(updateMe, {
    onSuccess: onSaved,
  });

  const form = useFormik({
    initialValues: {
      name: user?.name ?? '',
      phone: formatPhone(user?.phone ?? ''),
      personalDataConsent: user?.personalDataConsent ?? false,
    },
    validate: createFormValidator(contactSchema),
    onSubmit: values => saveContact(contactSchema.parse(values)),
  });

  return { form, isSaving: isPending };
}
