// A browser reads out the roles `alert` and `status` by itself.
export function announce() {}
export function useAnnouncement() {}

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

export const SCROLLS_BY_KEYS = { tabIndex: 0 };
