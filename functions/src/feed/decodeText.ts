import { decodeBuffer } from "encoding-sniffer";

export function decodeText(bytes: Uint8Array, contentType?: string | null): string {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([\w:.-]+)/i)?.[1],
    defaultEncoding: "utf-8",
  });
}
