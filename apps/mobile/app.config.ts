import type { ConfigContext } from 'expo/config';

export default function withContentAddress({ config }: ConfigContext) {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(address ?? '')) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL to the content server's https address, such as https://content.example.org. It is ${address ? `"${address}"` : 'not set'}.`,
    );
  }
  return config;
}
