export const DISCLAIMER = {
  headline: 'Call the emergency number first.',
  text: 'This app is for education and support only. It does not replace professional advice or certified training.',
};

export const DISCLAIMER_POINTS = [
  { icon: 'phone-call', title: 'Call for help first', text: 'In an emergency, always call your local emergency number first.' },
  { icon: 'book-open', title: 'Education and support only', text: 'This app does not replace professional advice or certified training.' },
  { icon: 'map-pin', title: 'The right number, anywhere', text: 'Your rough location picks the country. It never leaves this phone.' },
];
