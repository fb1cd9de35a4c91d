import { formatLocalDate } from '../../domain/dates';
import { buildExportText, formatPerson } from '../../domain/export';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { selectSortedPeople } from '../../store/selectors/people';
import type { AppContext } from '../appContext';
import { mapInTimeSlices } from '../timeSlices';

/** Without it, some text viewers guess a legacy encoding and garble Chinese. */
const BYTE_ORDER_MARK = '\ufeff';

/** Offers every person and pack as a text file in the current language. */
export async function exportText({
  services,
  store,
}: AppContext): Promise<'offered' | 'empty'> {
  const state = store.getState();
  if (state.people.size === 0 && state.packs.size === 0) {
    return 'empty';
  }
  const now = services.clock.getNow();
  const strings = {
    title: i18n.t('you.exportFile.title', { date: formatDate(now, 'date') }),
    notice: i18n.t('you.exportFile.notice'),
    peopleHeading: i18n.t('you.exportFile.people', {
      total: state.people.size,
    }),
    packsHeading: i18n.t('you.exportFile.packs', { total: state.packs.size }),
    picture: i18n.t('you.exportFile.picture'),
    listSeparator: i18n.t('you.exportFile.listSeparator'),
    labels: i18n.t('you.exportFile.labels', { returnObjects: true }),
  };
  const personBlocks = await mapInTimeSlices(
    selectSortedPeople(state),
    person => formatPerson(person, state.events, strings),
  );
  const text = buildExportText(personBlocks, state, strings);
  await services.fileSharer.shareTextFile(
    `Namewell-${formatLocalDate(now)}.txt`,
    BYTE_ORDER_MARK + text,
  );
  services.stats.recordEvent('text_exported');
  return 'offered';
}
