import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { offerFor, ownTimeOf } from '../../helpers/bookingOffer.helper';
import { priceOfDuration } from '../../helpers/bookingTimes.helper';
import { useUnansweredHold } from '../../hooks/useReservationWrites';
import { useIsBeingPaid } from '../../hooks/useIsBeingPaid';
import { useUpcoming } from '../../hooks/useUpcoming';
import { bookingFormStyles as styles } from '../../styles/bookingForm.styles';
import { BayAndPlayers } from './BayAndPlayers';
import { BookingBar } from './BookingBar';
import { DateJump } from './DateJump';
import { DateStrip } from './DateStrip';
import { DayTimes } from './DayTimes';
import { DurationChoices } from './DurationChoices';
import { OriginalNotice } from './OriginalNotice';
import { ReplaceHoldSheet } from './ReplaceHoldSheet';
import { TimesSkeleton } from './TimesSkeleton';
import { UnpaidHoldCard } from './UnpaidHoldCard';
import { useBookingChoice } from './useBookingChoice';
import { useContinue } from './useContinue';

export function BookingForm({ venue, original, preset }) {
  const { t } = useTranslation('booking');
  const { now, reservations, unpaid } = useUpcoming();
  const here = reservations.filter(({ venueId }) => venueId === venue.id);
  const own = ownTimeOf({
    reservations: here,
    original,
    unanswered: useUnansweredHold(reservations),
    beingPaid: useIsBeingPaid(here.find(({ status }) => status === 'pending_payment')),
  });

  const { choice, calendar, availability, ...form } = useBookingChoice(venue, preset, now);
  const day = choice.date && availability.data;
  const offer = offerFor(day, choice, own, now);
  const next = useContinue({ venue, choice, own, offer });

  function choose(changes) {
    if (next.busy) return;
    next.clearError();
    form.choose(changes);
  }
  const chooseDate = (date) => date !== choice.date && choose({ date, start: null });
  const priceOf = (durationMin) =>
    day && priceOfDuration(day, { ...choice, durationMin, now, movable: own.movable });
  // The day's bays are the freshest, and the venue list's copy of a venue has none.
  const bays = day?.bays ?? venue.bays ?? [];
  // An organiser's four holds would push the whole form off the screen.
  const [firstHoldCard, ...otherHoldCards] = unpaid.map((held) => (
    <UnpaidHoldCard key={held.id} reservation={held} now={now} />
  ));

  return (
    <Page
      testID="booking"
      title={original ? t('changeTitle') : venue.name}
      steps={{ current: 1, total: 3 }}
      action={
        calendar.data && (
          <DateJump days={calendar.data.days} date={choice.date} onPick={chooseDate} />
        )
      }
      footer={
        <BookingBar
          choice={choice}
          offer={offer}
          bays={bays}
          lowestPrice={priceOf(choice.durationMin)}
          next={next}
          onChoose={choose}
        />
      }
    >
      {original ? <OriginalNotice reservation={original} /> : firstHoldCard}
      <QueryView query={calendar} skeleton={<TimesSkeleton />}>
        {({ days, today }) => (
          <View style={styles.form}>
            <DateStrip
              venue={venue}
              days={days}
              today={today}
              choice={choice}
              onPick={chooseDate}
            />
            <DurationChoices chosen={choice.durationMin} priceOf={priceOf} onChoose={choose} />
            <BayAndPlayers bays={bays} choice={choice} onChoose={choose} />
            <DayTimes
              venue={venue}
              days={days}
              availability={availability}
              choice={choice}
              own={own}
              now={now}
              onChoose={choose}
            />
          </View>
        )}
      </QueryView>
      {!original && otherHoldCards}
      {next.question && <ReplaceHoldSheet choice={choice} bays={bays} {...next.question} />}
    </Page>
  );
}
