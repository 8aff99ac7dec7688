// The rules of booking and paying, written a second time from the manual. It imports nothing from
// the product, so a mistake there cannot agree with itself here.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

const endOf = (slot) => slot.start + slot.durationMin * MINUTE;

export const overlaps = (a, b) => a.bayId === b.bayId && a.start < endOf(b) && b.start < endOf(a);

/**
 * A purchase is a reservation or a tournament entry: `{id, owner, slot?, paid, ended, keptKRW, hold}`.
 * Its `hold`, `{amountKRW, endsAt, slot?, capture?}`, is what waits to be paid for.
 */
export class Model {
  now;
  purchases = [];
  attempts = [];
  prices = { day: 6000, evening: 8000, weekend: 9000 };

  get reservations() {
    return this.purchases.filter(({ purpose }) => purpose === 'reservation');
  }

  get entries() {
    return this.purchases.filter(({ purpose }) => purpose === 'tournament');
  }

  /** Null outside 10:00–22:00 or once the start has come. */
  priceOf(slot) {
    if (slot.start <= this.now) return null;
    let total = 0;
    for (let at = slot.start; at < endOf(slot); at += 30 * MINUTE) {
      const seoul = new Date(at + 9 * HOUR);
      if (seoul.getUTCHours() < 10 || seoul.getUTCHours() >= 22) return null;
      const weekdayRate = seoul.getUTCHours() < 18 ? 'day' : 'evening';
      total += this.prices[seoul.getUTCDay() % 6 === 0 ? 'weekend' : weekdayRate];
    }
    return total;
  }

  newHold(amountKRW, slot) {
    return { amountKRW, slot, endsAt: this.now + 10 * MINUTE };
  }

  /** The purchase's hold while it still keeps others out. */
  liveHold({ hold }) {
    return hold && this.now < hold.endsAt + (hold.capture ? 90_000 : 0) ? hold : null;
  }

  statusOf(purchase) {
    if (purchase.ended) return 'cancelled';
    if (!purchase.paid) return this.liveHold(purchase) ? 'pending_payment' : 'cancelled';
    return purchase.slot && this.now >= endOf(purchase.slot) ? 'completed' : 'confirmed';
  }

  slotsOf(reservation) {
    if (this.statusOf(reservation) === 'cancelled') return [];
    return [reservation.slot, this.liveHold(reservation)?.slot].filter(Boolean);
  }

  isTaken(slot, except) {
    return this.reservations.some(
      (other) => other !== except && this.slotsOf(other).some((held) => overlaps(held, slot)),
    );
  }

  /** @returns {{refusal: string} | {priceKRW: number}} */
  judgeHold(owner, slot) {
    const priceKRW = this.priceOf(slot);
    if (priceKRW === null) return { refusal: 'not_bookable' };
    const holds = this.reservations.filter(
      (other) => other.owner === owner && this.statusOf(other) === 'pending_payment',
    );
    if (this.isTaken(slot)) return { refusal: 'slot_taken' };
    return holds.length >= 4 ? { refusal: 'too_many_holds' } : { priceKRW };
  }

  /** @returns {{refusal: string} | {differenceKRW: number}} */
  judgeChange(reservation, slot) {
    const current = reservation.slot;
    if (this.statusOf(reservation) !== 'confirmed') return { refusal: 'not_changeable' };
    if (current.start - this.now < 2 * HOUR) return { refusal: 'too_late' };
    const priceKRW = this.priceOf(slot);
    if (priceKRW === null) return { refusal: 'not_bookable' };
    if (this.isTaken(slot, reservation)) return { refusal: 'slot_taken' };
    const sameTimes = slot.start === current.start && slot.durationMin === current.durationMin;
    return { differenceKRW: sameTimes ? 0 : priceKRW - reservation.keptKRW };
  }

  /** @returns {{refusal: string} | {refundKRW: number}} */
  judgeCancel(reservation) {
    if (!reservation.paid || reservation.ended) return { refundKRW: 0 };
    const notice = reservation.slot.start - this.now;
    if (notice <= 0) return { refusal: 'too_late' };
    if (notice >= 24 * HOUR) return { refundKRW: reservation.keptKRW };
    return { refundKRW: notice >= 2 * HOUR ? Math.ceil(reservation.keptKRW / 2) : 0 };
  }

  end(purchase, refundKRW) {
    Object.assign(purchase, { ended: true, hold: null, keptKRW: purchase.keptKRW - refundKRW });
  }

  /** Whether money that arrives now for an attempt buys its hold. */
  wouldKeep(attempt, chargedKRW) {
    const { purchase, hold } = attempt;
    const inTime = attempt.captureBegan ? this.liveHold(purchase) : this.now < hold.endsAt;
    return purchase.hold === hold && Boolean(inTime) && chargedKRW === hold.amountKRW;
  }

  keep({ purchase, hold }) {
    purchase.slot = hold.slot ?? purchase.slot;
    Object.assign(purchase, { paid: true, hold: null, keptKRW: purchase.keptKRW + hold.amountKRW });
  }
}
