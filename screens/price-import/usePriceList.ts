import { useState } from 'react';
import { useLibraryStore } from '../../contexts/LibraryContext';
import { useTask } from '../../hooks/useTask';
import { messageOf } from '../../shared/api/failure';
import { searchByName } from '../../shared/bar/search';
import { buildCatalogue, type Catalogue } from '../../shared/imports/catalogue';
import {
  convertRows,
  detectTable,
  readSheets,
  suggestMapping,
} from '../../shared/parsing/priceList';
import type {
  MappingOverrides,
  Sheet,
  Table,
} from '../../shared/parsing/priceList/types';
import { scaleProgress, type Task } from '../../shared/parsing/task';
import type { LibraryState } from '../../stores/libraryStore';
import { useSavedLayouts } from './useSavedLayouts';

/** An opened list, and how it is being read. */
export interface OpenList {
  title: string;
  sheets: Sheet[];
  table: Table;
  overrides: MappingOverrides;
  currency: string;
}

function* readCatalogue(
  { table, overrides, currency }: OpenList,
  { library, sync }: LibraryState,
): Task<Catalogue> {
  const { mapping } = suggestMapping(table, overrides);
  const conversion = yield* scaleProgress(convertRows(table, mapping), 0, 0.6);
  const context = { library, teams: sync.teams, currency };
  const catalogue = yield* scaleProgress(
    buildCatalogue(conversion, context),
    0.6,
    1,
  );
  // Builds the search index now, so that the first keystroke does not.
  searchByName(catalogue.items, 'index');
  return catalogue;
}

const getQuestionIds = ({ table, overrides }: OpenList) =>
  suggestMapping(table, overrides).questions.map(question => question.id);

/** Takes a price list from its bytes or text, through its columns, to a catalogue. */
export function usePriceList() {
  const store = useLibraryStore();
  const { progress, runTask, cancelTask } = useTask();
  const { findLayout, saveLayout } = useSavedLayouts();
  const [list, setList] = useState<OpenList>();
  const [catalogue, setCatalogue] = useState<Catalogue>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function openSheet(title: string, sheets: Sheet[], sheet: Sheet): OpenList {
    const table = detectTable(sheet);
    const layout = findLayout(table);
    const opened = {
      title,
      sheets,
      table,
      overrides: layout?.overrides ?? {},
      currency: layout?.currency ?? store.getState().settings.currency,
    };
    setList(opened);
    return opened;
  }

  async function acceptColumns(accepted: OpenList) {
    const result = await runTask(readCatalogue(accepted, store.getState()));
    if (result && result.items.length > 0) {
      const { table, overrides, currency } = accepted;
      saveLayout(table, {
        overrides,
        currency,
        questionIds: getQuestionIds(accepted),
      });
    }
    setCatalogue(result);
  }

  async function openList(title: string, content: Uint8Array | string) {
    setErrorMessage(undefined);
    try {
      const sheets = await runTask(readSheets(content));
      if (!sheets?.[0]) {
        return;
      }
      const opened = openSheet(title, sheets, sheets[0]);
      const seenIds = findLayout(opened.table)?.questionIds;
      const isKnownLayout =
        seenIds && getQuestionIds(opened).every(id => seenIds.includes(id));
      if (isKnownLayout && sheets.length === 1) {
        await acceptColumns(opened);
      }
    } catch (error) {
      setErrorMessage(messageOf(error));
    }
  }

  return {
    list,
    catalogue,
    progress,
    errorMessage,
    setErrorMessage,
    cancelTask,
    openList,
    openSheet,
    updateList: setList,
    acceptColumns,
    closeCatalogue: () => setCatalogue(undefined),
    closeList: () => setList(undefined),
  };
}
