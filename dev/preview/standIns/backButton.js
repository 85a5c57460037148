let subscribers = [];

window.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') subscribers.at(-1)?.();
});

/** The Escape key stands in for Android Back, wherever the app itself handles it. */
export const backButton = {
  subscribe(onPress) {
    subscribers.push(onPress);
    return () => {
      subscribers = subscribers.filter((subscriber) => subscriber !== onPress);
    };
  },
};
