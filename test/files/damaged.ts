import fc from 'fast-check';

const debris = fc.oneof(
  fc
    .constantFrom(
      '',
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '<',
      '>',
      '/',
      '&',
      '\0',
      '-',
      'e999',
      '\uFEFF',
      '=',
    )
    .map(text => Buffer.from(text)),
  fc.uint8Array({maxLength: 4}),
);

/** A file with a few pieces cut out, put in or replaced. */
export const damaged = (file: string) =>
  fc
    .array(fc.record({at: fc.nat(file.length), cut: fc.nat(8), put: debris}), {
      minLength: 1,
      maxLength: 4,
    })
    .map(edits =>
      edits.reduce(
        (bytes, {at, cut, put}) =>
          Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]),
        Buffer.from(file),
      ),
    );
