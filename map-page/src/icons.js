import { divIcon } from 'leaflet';

const MAX_DISPLAYED_QTY = 99;
const TOUCH_TARGET_PX = 44;
const LARGE_PIN_PX = 58;

const PIN_PATH =
  'M22 42C17 36 7 28.5 7 18a15 15 0 0 1 30 0c0 10.5-10 18-15 24Z';
const CROSS_PATH =
  'M19.7 10.5h4.6v5.2h5.2v4.6h-5.2v5.2h-4.6v-5.2h-5.2v-4.6h5.2Z';
const HOUSE_PATH = 'M20 25.5v-5h4v5h4.5v-7H31l-9-8.5-9 8.5h2.5v7Z';

function createElement(className, text = '') {
  return Object.assign(document.createElement('div'), {
    className,
    textContent: text,
  });
}

function createPinIcon({ className, glyphPath = '', text, sizePx }) {
  const element = createElement(`pin ${className}`);

  element.innerHTML = `<svg viewBox="0 0 44 44" aria-hidden="true">
    <ellipse class="pin-shadow" cx="22" cy="42" rx="6" ry="2"/>
    <path class="pin-body" d="${PIN_PATH}"/>
    <path class="pin-glyph" d="${glyphPath}"/>
  </svg>`;
  element.append(createElement('pin-text', text));

  return divIcon({
    html: element,
    className: '',
    iconSize: [sizePx, sizePx],
    iconAnchor: [sizePx / 2, sizePx - 2],
  });
}

function formatQty(qty) {
  return qty > MAX_DISPLAYED_QTY ? `${MAX_DISPLAYED_QTY}+` : String(qty);
}

export function createPharmacyIcon({ stock }, isSelected) {
  const toneClass = `tone-${stock?.tone ?? 'accent'}`;

  return createPinIcon({
    className: isSelected ? `${toneClass} selected` : toneClass,
    sizePx: isSelected ? LARGE_PIN_PX : TOUCH_TARGET_PX,
    ...(stock ? { text: formatQty(stock.qty) } : { glyphPath: CROSS_PATH }),
  });
}

export function createAddressIcon() {
  return createPinIcon({
    className: 'tone-accent selected',
    glyphPath: HOUSE_PATH,
    sizePx: LARGE_PIN_PX,
  });
}

export function createClusterIcon(markerCount, tone) {
  return divIcon({
    html: createElement(`cluster tone-${tone}`, markerCount),
    className: '',
    iconSize: [TOUCH_TARGET_PX, TOUCH_TARGET_PX],
  });
}

export function createUserLocationIcon() {
  return divIcon({ className: 'user-location', iconSize: [16, 16] });
}
