import { open } from '@op-engineering/op-sqlite';
import type { DatabaseDriver, SqlValue } from '../../services/DatabaseDriver';

export const databaseDriver: DatabaseDriver = {
  openDatabase({ directory, fileName, isReadOnly }) {
    const connection = open({
      name: fileName,
      location: directory,
      readOnly: isReadOnly,
    });
    return {
      execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        connection.executeSync(sql, [...parameters]).rows as Row[],
      close: () => connection.close(),
    };
  },
  deleteDatabase({ directory, fileName }) {
    open({ name: fileName, location: directory }).delete();
  },
};
