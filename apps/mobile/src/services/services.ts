import type { AudioOutput } from './audio';
import type { Clock } from './clock';
import type { Contact } from './contact';
import type { ContentHost } from './content';
import type { Cryptography } from './cryptography';
import type { Files } from './folders';
import type { Lifecycle } from './lifecycle';
import type { Locale } from './locale';
import type { Network } from './network';
import type { PurchaseService } from './purchases';
import type { Secrets } from './secrets';
import type { KeyValueStorage } from './storage';

/** Everything outside the app. The entry point builds these and hands them in. */
export interface Services {
  audio: AudioOutput;
  clock: Clock;
  contact: Contact;
  content: ContentHost;
  cryptography: Cryptography;
  files: Files;
  lifecycle: Lifecycle;
  locale: Locale;
  network: Network;
  purchases: PurchaseService;
  secrets: Secrets;
  storage: KeyValueStorage;
}
