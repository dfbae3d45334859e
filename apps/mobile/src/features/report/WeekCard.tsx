import { parseISO } from 'date-fns/parseISO';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { RoundButton } from '@/components/RoundButton';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { useToday, useWeekReport } from '@/features/listening/useListening';
import { Avatar } from '@/features/profiles/Avatar';
import { useChildren } from '@/features/profiles/useChild';
import { type Day, dayOf, shiftDay, weekOf } from '@/lib/calendar';
import { counted, dotted, isolated } from '@/lib/wording';
import { scenes } from '@/theme/art';
import { layout, radius, space, target } from '@/theme/scale';
import type { ReportView } from './useReportView';
import { WeekBars } from './WeekBars';

function weekName(week: Day, thisWeek: Day): string {
  if (week === thisWeek) return 'This week';
  if (shiftDay(week, 7) === thisWeek) return 'Last week';
  const year = week.slice(0, 4) === thisWeek.slice(0, 4) ? undefined : 'numeric';
  const monday = parseISO(week).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year,
  });
  return `From ${monday}`;
}

function WeekStepper({ child, week, setWeek }: ReportView) {
  const { history } = useApp();
  const thisWeek = weekOf(useToday());
  const hasEarlier =
    week > weekOf(dayOf(child.createdAt)) || week > (history.firstWeek(child.id) ?? week);
  return (
    <View style={styles.line}>
      <RoundButton
        label="Earlier week"
        icon="chevron-back"
        ground="none"
        disabled={!hasEarlier}
        onPress={() => setWeek(shiftDay(week, -7))}
      />
      <Type variant="label" tone="quiet">
        {weekName(week, thisWeek)}
      </Type>
      <RoundButton
        label="Later week"
        icon="chevron-forward"
        ground="none"
        disabled={week >= thisWeek}
        onPress={() => setWeek(shiftDay(week, 7))}
      />
    </View>
  );
}

export function WeekCard({ view, children: more }: { view: ReportView; children?: ReactNode }) {
  const { child, week, setChildId } = view;
  const family = useChildren();
  const report = useWeekReport(child.id, week);
  return (
    <Card style={more ? styles.withFooter : null}>
      <View style={[styles.line, styles.head]}>
        <View role="radiogroup" aria-label="Child" style={[styles.line, layout.shrink]}>
          {family.map(({ id, name, avatar }) => (
            <Touch
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={id === child.id}
              onPress={() => setChildId(id)}
            >
              <Avatar name={avatar} size={target.normal + 2} isChosen={id === child.id} />
            </Touch>
          ))}
        </View>
        <WeekStepper {...view} />
      </View>
      <View>
        <Type variant="display">{report.totalMinutes} min</Type>
        <Type variant="caption" tone="quiet">
          {dotted(
            isolated(child.name),
            `${counted(report.finishedChapterIds.length, 'chapter')} finished`,
            `${counted(report.learnedDuaIds.length, 'du’a')} learned`,
          )}
        </Type>
      </View>
      {report.totalMinutes > 0 ? (
        <WeekBars minutes={report.minutes} shares={report.shares} />
      ) : (
        <View style={[layout.centre, styles.quiet]}>
          <Image accessibilityLabel="" source={scenes.empty} style={styles.nest} />
          <Type tone="quiet">No listening this week</Type>
        </View>
      )}
      {more}
    </Card>
  );
}

const styles = StyleSheet.create({
  withFooter: { paddingBottom: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  head: { justifyContent: 'space-between', marginRight: -space.md },
  quiet: { minHeight: 132, gap: space.sm },
  nest: { width: 72, height: 72, borderRadius: radius.pill },
});
