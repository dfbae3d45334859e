import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { night } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

const SHOWN_FOR_MS = 3500;

interface Notice {
  icon: IconName;
  message: string;
}

const NoticeContext = createContext<(notice: Notice) => void>(() => {});

/** Shows a short message over the screen, which goes by itself. */
export const useNotify = () => use(NoticeContext);

export function NoticeProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const top = useSafeAreaInsets().top + space.md;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NoticeContext value={setNotice}>
      {children}
      {notice && (
        <View role="alert" style={[layout.tightRow, styles.notice, { top }]}>
          <Icon name={notice.icon} tone="action" />
          <Type variant="strong" style={layout.shrink}>
            {notice.message}
          </Type>
        </View>
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    pointerEvents: 'none',
    backgroundColor: night.line,
    borderRadius: radius.pill,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
});
