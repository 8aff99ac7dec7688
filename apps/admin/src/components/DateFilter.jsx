import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { date } from '@screen-park-golf/domain/schemas/fields';

/** A date input that reports only whole dates, so that a half-typed year is not looked up. */
export function DateFilter({ value = '', onChange, ...input }) {
  const [halfTyped, setHalfTyped] = useState(null);

  function change({ target }) {
    const whole = date.safeParse(target.value).success;
    setHalfTyped(whole ? null : target.value);
    if (whole) onChange(target.value);
  }

  return (
    <TextInput
      {...input}
      type="date"
      value={halfTyped ?? value}
      onChange={change}
      onBlur={() => setHalfTyped(null)}
    />
  );
}
