"""Raw DEFLATE for one stream's output. Each message has the earlier ones as its dictionary."""

import zlib

DICTIONARY_SIZE = 32 * 1024


class OutputCodec:
    """One end of a stream. Both ends must see every compressed message, in order."""

    def __init__(self) -> None:
        self._dictionary = b""

    def compress_output(self, output: bytes) -> bytes:
        compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS, zdict=self._dictionary)
        self._extend_dictionary(output)
        return compressor.compress(output) + compressor.flush()

    def decompress_output(self, data: bytes, inflated_size: int) -> bytes:
        decompressor = zlib.decompressobj(-zlib.MAX_WBITS, zdict=self._dictionary)
        output = decompressor.decompress(data, inflated_size)
        self._extend_dictionary(output)
        return output

    def _extend_dictionary(self, output: bytes) -> None:
        self._dictionary = (self._dictionary + output)[-DICTIONARY_SIZE:]
