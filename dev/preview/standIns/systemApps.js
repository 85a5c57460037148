const NOTICE_DURATION_MS = 5000;

const showNotice = async (text) => {
  const notice = Object.assign(document.createElement('output'), { textContent: text });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
};

// A desktop browser has no dialler, and could hand a tel: link to a paired phone that calls the real emergency number.
export const linking = {
  openDialer: (number) => showNotice(`A phone opens tel:${number}`),
  openSystemSettings: () => showNotice('A phone opens its system settings'),
};

export const shareSheet = {
  shareText: (text) => showNotice(`A phone shares:\n\n${text}`),
};
