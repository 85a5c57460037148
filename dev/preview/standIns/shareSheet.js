export const shareSheet = {
  shareText: async (text) => window.alert(text),
};
