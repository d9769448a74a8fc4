const STORE_NAME = 'values';

/** Runs `operation` in one transaction and resolves with its return value after the commit. */
export type TransactionRunner = <Result>(
  mode: IDBTransactionMode,
  operation: (store: IDBObjectStore) => Result,
) => Promise<Result>;

export function openObjectStore(databaseName: string): TransactionRunner {
  const connection = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  return async (mode, operation) => {
    const transaction = (await connection).transaction(STORE_NAME, mode);
    return new Promise((resolve, reject) => {
      const result = operation(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(result);
      transaction.onabort = () => reject(transaction.error);
    });
  };
}
