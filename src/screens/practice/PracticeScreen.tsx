import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxChart } from '../../components/practice/home/BoxChart';
import { CaughtUpCard } from '../../components/practice/home/CaughtUpCard';
import { DueCard } from '../../components/practice/home/DueCard';
import { GroupSection } from '../../components/practice/home/GroupSection';
import { UpcomingChart } from '../../components/practice/home/UpcomingChart';
import { WeekStrip } from '../../components/practice/home/WeekStrip';
import { Button, EmptyState, Screen, TabHeader } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { TabScreenProps } from '../../navigation/routes';
import { selectPracticeOverview } from '../../store/selectors/practiceHome';

export function PracticeScreen({
  navigation,
}: TabScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation();
  const overview = useAppState(selectPracticeOverview);
  const header = <TabHeader title={t('common.tabs.practice')} />;

  if (!overview) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="flash"
          title={t('practice.empty.title')}
          message={t('practice.empty.message')}
        >
          <Button
            icon="person-add"
            label={t('practice.empty.addPeople')}
            onPress={() => navigation.navigate('People')}
          />
          <Button
            variant="plain"
            label={t('practice.empty.createPack')}
            onPress={() => navigation.navigate('Packs')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { featuredGroup, nextDueAt } = overview;
  const openSession = () =>
    navigation.navigate('Session', { scope: featuredGroup.scope });
  return (
    <Screen header={header}>
      {featuredGroup.dueCount === 0 && nextDueAt ? (
        <CaughtUpCard nextDueAt={nextDueAt} onPractise={openSession} />
      ) : (
        <DueCard group={featuredGroup} onStart={openSession} />
      )}
      <BoxChart
        boxCounts={overview.boxCounts}
        onOpenPeople={
          overview.hasPeople
            ? box => navigation.navigate('People', { box })
            : undefined
        }
      />
      <GroupSection kind="people" groups={overview.peopleGroups} />
      <GroupSection kind="packs" groups={overview.packGroups} />
      <WeekStrip />
      <UpcomingChart />
    </Screen>
  );
}
