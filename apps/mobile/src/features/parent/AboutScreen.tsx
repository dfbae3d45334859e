import { Passages } from '@/components/Card';
import { Page } from '@/components/Page';
import { ContactSection } from '@/features/contact/ContactSection';

const about = {
  'What stays on this device': [
    'Names, ages, bedtimes, progress and reports are kept here and sent nowhere. The PIN is kept only as a salted hash.',
    'Fanoos has no accounts, no ads, no analytics and no tracking. Its data and downloads stay out of your device’s backups.',
  ],
  'What our server can see': [
    'The app asks our server for the list of stories and for their sound, text and pictures. Like any website, the server sees the internet address that asks and the file it asks for. It keeps no record of either, and sets no cookie.',
    'Purchases go through the App Store or Google Play. We never see your name or card.',
  ],
  'How the stories are made': [
    'The scripts are written by an AI model from the Qur’an and hadith passages that each story cites, and checked against them by a model. No scholar has reviewed them yet.',
    'The voices are synthetic. Their Arabic has an accent, so du’as are best learned together with you. The Qur’an is retold in English, and never recited by a synthetic voice.',
    'The pictures show no people. The soundscapes are made by computer and hold no music.',
  ],
  Credits: [
    'Voice: Kokoro-82M by hexgrad, under the Apache 2.0 licence.',
    'Type: Fraunces, Nunito and Noto Naskh Arabic, under the SIL Open Font Licence. Icons: Ionicons, under the MIT licence.',
    'Sources were checked against the Tanzil Qur’an data, Hisn al-Muslim, and the hadith-api, hadith-json and Open-Hadith-Data collections.',
  ],
};

export function AboutScreen() {
  return (
    <Page title="About and privacy">
      <ContactSection />
      <Passages passages={about} />
    </Page>
  );
}
