import { inflateSync } from 'fflate';

const DICTIONARY_SIZE = 32 * 1024;

/** Inflates one stream's compressed messages, each with the earlier ones as its dictionary. */
export class OutputInflater {
  private dictionary = new Uint8Array(0);

  inflateOutput(data: Uint8Array, inflatedSize: number): Uint8Array {
    const { dictionary } = this;
    const output = inflateSync(data, {
      out: new Uint8Array(inflatedSize),
      dictionary,
    });
    const history = new Uint8Array(dictionary.length + output.length);
    history.set(dictionary);
    history.set(output, dictionary.length);
    this.dictionary = history.subarray(-DICTIONARY_SIZE);
    return output;
  }
}
