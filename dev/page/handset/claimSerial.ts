/** The lowest serial that no other tab holds, so that each tab is a phone of its own. */
export const claimSerial = (serial: number = 1): Promise<number> =>
  new Promise(resolve => {
    void navigator.locks.request(
      `handset-${serial}`,
      {ifAvailable: true},
      lock => {
        resolve(lock ? serial : claimSerial(serial + 1));
        // A lock is held until this settles, which is until the tab closes.
        return new Promise(() => {});
      },
    );
  });
