import { RECORD_TABLES, type TableName } from './recordTables';

const TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

interface Column {
  name: string;
  field: string;
  type: string;
}

function listColumns(collection: TableName): Column[] {
  return Object.entries(RECORD_TABLES[collection].fields).map(
    ([field, type]) => ({
      name: field.replace(/[A-Z]/g, '_$&').toLowerCase(),
      field,
      type,
    }),
  );
}

/** Selects the records of the account `$1` as `ChangeEntry` rows. Further conditions on `stored` may follow. */
export function buildSelectSql(collection: TableName): string {
  const properties = listColumns(collection).map(({ name, field, type }) =>
    type === 'timestamptz'
      ? `to_char(${name} AT TIME ZONE 'UTC', '${TIMESTAMP_FORMAT}') AS "${field}"`
      : `${name} AS "${field}"`,
  );
  if (collection === 'notes') {
    properties.push('NULL AS "baseUpdatedAt"');
  }
  return `
    SELECT '${collection}' AS collection,
           row_to_json(fields) AS record,
           change_number AS "changeNumber"
    FROM ${RECORD_TABLES[collection].name} AS stored, LATERAL (SELECT ${properties.join(', ')}) AS fields
    WHERE user_id = $1`;
}

/** Writes the JSON array `$2` to the account `$1`, under the change numbers that follow `$3`. */
export function buildUpsertSql(collection: TableName): string {
  const { name: tableName, primaryKey } = RECORD_TABLES[collection];
  const columns = listColumns(collection);
  function joinColumns(format: (column: Column) => string): string {
    return columns.map(format).join(', ');
  }

  return `
    INSERT INTO ${tableName} (user_id, change_number, ${joinColumns(({ name }) => name)})
    SELECT $1, $3 + row_number() OVER (), record.*
    FROM json_to_recordset($2) AS record(${joinColumns(({ field, type }) => `"${field}" ${type}`)})
    ON CONFLICT (${primaryKey}) DO UPDATE
    SET change_number = excluded.change_number,
        ${joinColumns(({ name }) => `${name} = excluded.${name}`)}`;
}
