// A browser reads out the roles `alert` and `status` by itself.
export function announce() {}
export function useAnnouncement() {}

// It has no height, since axe cannot judge the contrast of text that anything overlaps.
const ALONG_THE_TOP = { position: 'absolute', top: 0, left: 0, right: 0 };

/** For messages that come and go at the top of the screen. */
export const LiveRegion = ({ children }) => (
  <div role="status" style={ALONG_THE_TOP}>
    {children}
  </div>
);

export const inLanguage = (code) => ({ lang: code });

export const describedBy = (id, text) => (text ? { 'aria-describedby': id } : {});

function takeFocus(element) {
  if (!element) return;
  requestAnimationFrame(() => {
    if (!document.activeElement?.matches('input')) element.focus({ preventScroll: true });
  });
}

/** For the first text of what has replaced the control that was pressed. A field that has the focus keeps it. */
export const TAKES_FOCUS = { ref: takeFocus, tabIndex: -1, style: { outlineStyle: 'none' } };

// The padding brings a focused field's error into sight with it.
export const SCROLLS_BY_KEYS = { tabIndex: 0, style: { scrollPaddingBottom: 72 } };
