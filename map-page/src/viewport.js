// The room that the selected pin needs around its tip.
const PIN_CLEARANCE_PX = { top: 64, side: 72, bottom: 28 };

export function toPoint(latLng) {
  return { lat: latLng.lat, lng: latLng.lng };
}

/** Positions the map within the part that the app's overlays leave uncovered. */
export function createViewport(map, onViewChange) {
  let padding = { top: 0, bottom: 0 };
  let requestedView = null;
  let focusPoint = null;

  function getCenterOffset() {
    return [0, (padding.bottom - padding.top) / 2];
  }

  function getVisibleCenter() {
    return map.unproject(
      map.project(map.getCenter()).subtract(getCenterOffset()),
    );
  }

  function moveTo({ center, zoom }, options) {
    const mapCenter = map.project(center, zoom).add(getCenterOffset());

    map.setView(map.unproject(mapCenter, zoom), zoom, options);
  }

  // The sheet is measured after the view is requested, so the view is applied
  // again on each layout change until the user touches the map.
  function applyLayout() {
    if (requestedView) {
      moveTo(requestedView, { animate: false });
    }
    if (focusPoint) {
      const { top, side, bottom } = PIN_CLEARANCE_PX;
      map.panInside(focusPoint, {
        paddingTopLeft: [side, padding.top + top],
        paddingBottomRight: [side, padding.bottom + bottom],
        animate: !requestedView,
      });
    }
  }

  function releaseView() {
    requestedView = null;
    focusPoint = null;
  }

  for (const type of ['pointerdown', 'click', 'wheel', 'keydown']) {
    map.getContainer().addEventListener(type, releaseView, { capture: true });
  }

  // A hidden page has no size, and would lose its position if it were laid out.
  new ResizeObserver(([{ contentRect }]) => {
    if (contentRect.height > 0) {
      map.invalidateSize();
      applyLayout();
    }
  }).observe(map.getContainer());

  map.on('moveend', () =>
    onViewChange({ center: toPoint(getVisibleCenter()), zoom: map.getZoom() }),
  );

  return {
    setPadding({ top, bottom }) {
      padding = { top, bottom };
      applyLayout();
    },
    setView({ center, zoom }) {
      requestedView = { center, zoom };
      focusPoint = null;
      applyLayout();
    },
    setFocusPoint(point) {
      focusPoint = point;
      applyLayout();
    },
    changeZoom({ delta }) {
      releaseView();
      map.setZoomAround(getVisibleCenter(), map.getZoom() + delta);
    },
    moveTo,
  };
}
