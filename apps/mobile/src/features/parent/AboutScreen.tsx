import { Passages } from '@/components/Card';
import { Page } from '@/components/Page';
import { useApp, useStore } from '@/core/app-context';
import { type Credited, hasSyntheticVoice, howAllIsMade } from '@/domain/catalog/credits';
import { ContactSection } from '@/features/contact/ContactSection';
import { QuranTextSection } from './QuranTextSection';

const VOICE_CREDIT = 'Synthetic voice: Kokoro-82M by hexgrad, under the Apache 2.0 licence.';

const about = (published: Credited) => ({
  'What stays on this device': [
    'Names, ages, bedtimes, progress and reports are kept here and sent nowhere. The PIN is kept only as a salted hash.',
    'The microphone is on only while you record in Family voices. Recordings and their names stay on this device, out of backups, unless you save a copy.',
    'Fanoos has no accounts, no ads, no analytics and no tracking. Its data and downloads stay out of your device’s backups.',
  ],
  'What our server can see': [
    'The app asks our server for the list of stories and for their sound, text and pictures. Like any website, the server sees the internet address that asks and the file it asks for. It keeps no record of either, and sets no cookie.',
    'So that sound starts at once, the app asks for some of it early. On Wi-Fi that is tonight’s routine, the story to continue and the story on screen. On mobile data it is only more of what is playing. Up to 50 MB stays on this device, and Delete all data clears it.',
    'Purchases go through the App Store or Google Play. We never see your name or card.',
  ],
  'How the stories are made': [
    ...howAllIsMade(published),
    'The Qur’an is retold in English, and never recited by a synthetic voice. Library names the narrator and reviewer of each story and du’a.',
    'The pictures show no people. The soundscapes are made by computer and hold no music.',
  ],
  Credits: [
    ...(hasSyntheticVoice(published) ? [VOICE_CREDIT] : []),
    'Type: Fraunces, Nunito and Noto Naskh Arabic, under the SIL Open Font Licence. Icons: Ionicons, under the MIT licence.',
    'Sources were checked against the Tanzil Qur’an data, Hisn al-Muslim, and the hadith-api, hadith-json and Open-Hadith-Data collections.',
  ],
});

export function AboutScreen() {
  const manifest = useStore(useApp().catalog.cached)?.manifest;
  return (
    <Page title="About and privacy">
      <ContactSection />
      <Passages passages={about(manifest ?? { stories: [], duas: [] })} />
      <QuranTextSection />
    </Page>
  );
}
