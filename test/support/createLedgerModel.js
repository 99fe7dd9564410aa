/**
 * The bonus rules at their simplest, sharing no code with the server. Each bonus is
 * one array element: the index of the last day on which it can be spent.
 */
export function createLedgerModel() {
  let dayIndex = 0;
  let bonuses = [];
  let paidTotalKopecks = 0;

  function addBonuses(lastDayIndexes) {
    bonuses = bonuses
      .concat(lastDayIndexes)
      .sort((first, second) => first - second);
  }

  function creditBonuses(amount, lifetimeDays) {
    addBonuses(Array(amount).fill(dayIndex + lifetimeDays));
  }

  function listExpiringBonuses() {
    return [...new Set(bonuses)]
      .filter(lastDayIndex => lastDayIndex <= dayIndex + 30)
      .map(lastDayIndex => ({
        amount: bonuses.filter(bonus => bonus === lastDayIndex).length,
        remainingDays: lastDayIndex - dayIndex,
      }));
  }

  return {
    creditBonuses,

    /** Removes and returns as many of the requested bonuses as the rules allow. */
    spendBonuses(requestedAmount, subtotalKopecks) {
      return bonuses.splice(
        0,
        Math.min(requestedAmount, Math.floor((subtotalKopecks * 3) / 1000)),
      );
    },

    refundBonuses(spentBonuses) {
      addBonuses(
        spentBonuses.map(lastDayIndex =>
          lastDayIndex < dayIndex ? dayIndex + 1 : lastDayIndex,
        ),
      );
    },

    recordPayment(paidKopecks) {
      paidTotalKopecks += paidKopecks;
      creditBonuses(Math.floor((paidKopecks * 3) / 10_000), 180);
    },

    advanceDays(dayCount) {
      dayIndex += dayCount;
      bonuses = bonuses.filter(lastDayIndex => lastDayIndex >= dayIndex);
    },

    getTotals: () => ({
      balance: bonuses.length,
      expiringBonuses: listExpiringBonuses(),
      paidTotalKopecks,
    }),
  };
}
