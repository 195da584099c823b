import { compact } from 'es-toolkit';

import type { SqlValue } from '@/src/db/connection';
import { JSON_LIST } from '@/src/db/repositories/sqlHelpers';
import type { DatePattern, SearchFilters, SearchTerm } from '@/src/types/search';
import { parseSearchText } from '@/src/utils/parseSearchText';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function createCondition(sql: string, ...parameters: SqlValue[]): SqlCondition {
  return { sql, parameters };
}

function joinConditions(
  operator: 'AND' | 'OR',
  candidates: (SqlCondition | false | null)[],
): SqlCondition {
  const conditions = compact(candidates);
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `) || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function formatGlobPart(value: number | undefined, digitCount: number): string {
  return value === undefined ? '?'.repeat(digitCount) : String(value).padStart(digitCount, '0');
}

function buildDateCondition({ year, month, day, weekday }: DatePattern): SqlCondition {
  if (weekday !== undefined)
    return createCondition("strftime('%w', session_date) = ?", String(weekday));
  const glob = [formatGlobPart(year, 4), formatGlobPart(month, 2), formatGlobPart(day, 2)].join(
    '-',
  );
  return createCondition('session_date GLOB ?', glob);
}

/** Uses `instr` instead of `LIKE`, so that `%` and `_` in `text` are literal. */
function buildTermCondition({ text, datePattern }: SearchTerm): SqlCondition {
  return joinConditions('OR', [
    datePattern && buildDateCondition(datePattern),
    createCondition('instr(note_search_key, ?)', text),
    createCondition(
      `clips.id IN (SELECT clip_id FROM clip_tags WHERE tag_id IN (
         SELECT id FROM tags WHERE instr(search_key, ?) OR instr(replace(search_key, '-', ''), ?)))`,
      text,
      text,
    ),
  ]);
}

/** Builds the `WHERE` expression of a search over the table `clips`. */
export function buildSearchCondition(filters: SearchFilters): SqlCondition {
  const { tagIds, dateRange, repRange } = filters;
  return joinConditions('AND', [
    // Literal values, which the partial indexes require.
    filters.isPROnly && createCondition('is_pr = 1'),
    filters.isFavoriteOnly && createCondition('is_favorite = 1'),
    filters.isBackedUpOnly && createCondition("backup_state = 'backedUp'"),
    dateRange &&
      createCondition('session_date BETWEEN ? AND ?', dateRange.startDate, dateRange.endDate),
    repRange && createCondition('reps BETWEEN ? AND ?', repRange.minReps, repRange.maxReps),
    tagIds.length > 0 &&
      createCondition(
        `clips.id IN (SELECT clip_id FROM clip_tags WHERE tag_id IN ${JSON_LIST})`,
        JSON.stringify(tagIds),
      ),
    ...parseSearchText(filters.text).map(buildTermCondition),
  ]);
}
