import { formatDeliverySlot } from '@calendula/domain/client/describeOrder.js';
import {
  formatRelativeDay,
  formatTime,
} from '@calendula/domain/client/formatDate.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import useSheet from '../../hooks/useSheet';
import { cartSlotSelected, selectCart } from '../../redux/slices/cartSlice';
import BottomSheet from '../modals/BottomSheet';
import AppText from '../view/AppText';
import Chip from '../view/Chip';
import ChipRow from '../view/ChipRow';
import ListRow from '../view/ListRow';

export default function DeliverySlotRow({ slots }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const { slotStart } = useSelector(selectCart);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  const getDayLabel = slot => formatRelativeDay(slot.start, now);
  const dayLabels = [...new Set(slots.map(getDayLabel))];

  function selectSlot({ start }) {
    dispatch(cartSlotSelected(start));
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={
          slotStart ? formatDeliverySlot(slotStart, now) : t('cart.slot.choose')
        }
        subtitle={t(
          slotStart === slots[0]?.start
            ? 'cart.slot.earliest'
            : 'cart.slot.title',
        )}
        onPress={openSheet}
      />
      <BottomSheet {...sheetProps} title={t('cart.slot.title')}>
        {dayLabels.map(dayLabel => (
          <Fragment key={dayLabel}>
            <AppText variant="subtitle">{dayLabel}</AppText>
            <ChipRow isWrapped>
              {slots
                .filter(slot => getDayLabel(slot) === dayLabel)
                .map(slot => (
                  <Chip
                    key={slot.start}
                    role="radio"
                    aria-label={formatDeliverySlot(slot.start, now)}
                    label={`${formatTime(slot.start)}–${formatTime(slot.end)}`}
                    isSelected={slot.start === slotStart}
                    style={styles.slot}
                    onPress={() => selectSlot(slot)}
                  />
                ))}
            </ChipRow>
          </Fragment>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { minWidth: '48.5%' },
});
