import { DISCLAIMER } from './disclaimer';

export const ABOUT_SECTIONS = [
  {
    icon: 'alert-circle',
    title: 'Disclaimer',
    paragraphs: [`${DISCLAIMER.headline} The call handler’s instructions and the AED’s voice come before this app.`, DISCLAIMER.text],
  },
  {
    icon: 'book-open',
    title: 'Guideline followed',
    paragraphs: [
      'The steps follow the 2025 American Heart Association guidelines. With the European Resuscitation Council’s guideline, the default in most of Europe, children and infants get 5 breaths first. Lessons say where else it differs. Neither body endorses this app, and no clinician has reviewed it.',
      'The app can measure your pace. It cannot measure how deep you push.',
    ],
  },
  {
    icon: 'smartphone',
    title: 'Stored on this phone',
    paragraphs: [
      'Your settings, your saved sessions and the country you were last in. Your position is never stored.',
      'Your phone’s own backup leaves sessions out. Only an account restores them on a new phone.',
    ],
  },
  {
    icon: 'upload-cloud',
    title: 'Sent to our server',
    paragraphs: [
      'If you sign in: your email address and your saved sessions, with their notes.',
      'If diagnostics are on: an error code, the app version and whether you use iOS or Android. Nothing says who or where you are.',
    ],
  },
  {
    icon: 'award',
    title: 'Credits',
    paragraphs: [
      'Emergency numbers: travel advice from the governments of the UK, Ireland, Australia, the US, Canada, Austria, Switzerland, Spain, Finland, France, Italy, South Korea and the Netherlands; the ITU; Wikipedia contributors (CC BY-SA 4.0); the Android Open Source Project (Apache 2.0); EmergencyNumberAPI (ODbL 1.0). Contains public sector information licensed under the Open Government Licence v3.0.',
      'Borders: country-coder (ISC). Time zones: countries-and-timezones (MIT). Typeface: Figtree (OFL). Icons: Feather (MIT) and Material Design Icons (Apache 2.0). Recorded voice: CMU ARCTIC SLT, by Carnegie Mellon University and the HTS Working Group.',
    ],
  },
];
