import { describe, expect, test } from "vitest";
import { parseFeed } from "./parseFeed";
import {
  BODY_TEXT,
  HEADLINE,
  PARAGRAPHS,
  renderParagraphs,
  renderRss,
  SUMMARY,
  type ItemElements,
} from "./test/sampleMarkup";

const METADATA = {
  feedUrl: "https://news.example/feed.xml",
  fetchedAt: new Date("2026-09-10T12:00:00Z"),
};
const LINK = "https://news.example/story";

function parseText(text: string) {
  return parseFeed(Buffer.from(text), METADATA);
}

function parseItem(elements: ItemElements) {
  return parseText(renderRss([elements]))[0];
}

describe("formats", () => {
  const date = "2026-09-09T08:00:00.000Z";

  test.each([
    ["RSS", renderRss([{ pubDate: "Wed, 09 Sep 2026 08:00:00 GMT" }])],
    [
      "Atom",
      `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>${HEADLINE}</title>
       <link rel="enclosure" href="/audio.mp3"/><link href="/story"/>
       <summary>${SUMMARY}</summary><updated>${date}</updated></entry></feed>`,
    ],
    [
      "RDF",
      `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
       xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Courier</title></channel>
       <item rdf:about="${LINK}"><title>${HEADLINE}</title><description>${SUMMARY}</description>
       <dc:date>${date}</dc:date></item></rdf:RDF>`,
    ],
  ])("reads %s", (_format, text) => {
    expect(parseText(text)).toEqual([
      { title: HEADLINE, link: LINK, summary: SUMMARY, publishedAt: date, bodyText: null },
    ]);
  });

  test.each(["", "<html><body>Just a moment</body></html>"])("throws for %j", (text) => {
    expect(() => parseText(text)).toThrow(/feed/i);
  });

  test("stops at maxItemCount", () => {
    const bytes = Buffer.from(renderRss([{}, {}, {}]));
    expect(parseFeed(bytes, { ...METADATA, maxItemCount: 2 })).toHaveLength(2);
  });
});

describe("encodings", () => {
  const title = "Café in Zürich";
  const latin1Feed = renderRss([{ title }], "ISO-8859-1");

  test.each([
    ["the HTTP charset", Buffer.from(latin1Feed, "latin1"), "text/xml; charset=ISO-8859-1"],
    ["the XML declaration", Buffer.from(latin1Feed, "latin1"), "text/xml"],
    ["a UTF-8 BOM", Buffer.from(`\uFEFF${renderRss([{ title }])}`), undefined],
    [
      "a UTF-16 BOM",
      Buffer.from(`\uFEFF${renderRss([{ title }], "UTF-16")}`, "utf16le"),
      undefined,
    ],
  ])("follows %s", (_name, bytes, contentType) => {
    expect(parseFeed(bytes, { ...METADATA, contentType })[0]?.title).toBe(title);
  });

  test.each(["\r\n", "\r"])("reads the line ending %j", (lineEnding) => {
    const text = renderRss([{ description: "One\nline.\n\nTwo." }]).replaceAll("\n", lineEnding);
    expect(parseText(text)[0]?.summary).toBe("One line.\n\nTwo.");
  });
});

describe("links", () => {
  test("uses a permalink guid when the link is missing", () => {
    expect(parseItem({ link: undefined, guid: LINK })?.link).toBe(LINK);
  });

  test.each([{ link: "javascript:void(0)" }, { link: undefined, guid: "4711" }])(
    "skips the item %j",
    (elements) => {
      expect(parseItem(elements)).toBeUndefined();
    },
  );
});

describe("dates", () => {
  test.each([undefined, "not a date", "Thu, 01 Jan 1970 00:00:00 GMT", "2031-01-01T00:00:00Z"])(
    "replaces the date %j with the fetch time",
    (pubDate) => {
      expect(parseItem({ pubDate })?.publishedAt).toBe("2026-09-10T12:00:00.000Z");
    },
  );
});

describe("text", () => {
  test.each([
    ["a double-escaped apostrophe", "It&amp;#8217;s open", "It’s open"],
    [
      "double-escaped tags",
      "&amp;lt;p&amp;gt;Open &amp;lt;b&amp;gt;now&amp;lt;/b&amp;gt;",
      "Open now",
    ],
    [
      "HTML in CDATA",
      '<![CDATA[<img src="a.jpg">Open&nbsp;now<script>run()</script>]]>',
      "Open now",
    ],
    ["a literal less-than sign", "Risk &lt;5% if x&lt;y and y &gt; 2", "Risk <5% if x<y and y > 2"],
    ["a word in angle brackets", "Type &lt;name&gt; here", "Type <name> here"],
    ["a literal ampersand", "<![CDATA[<b>R&D</b> cuts&notices]]>", "R&D cuts&notices"],
    [
      "a link to the rest",
      "Open now. &lt;a href='/a'&gt;Continue reading...&lt;/a&gt;",
      "Open now.",
    ],
  ])("converts %s", (_name, description, expected) => {
    expect(parseItem({ description })?.summary).toBe(expected);
  });

  test("decodes entities a bounded number of times", () => {
    expect(parseItem({ title: `&${"amp;".repeat(6)}` })?.title).toBe("&amp;amp;");
  });

  test("shortens a long summary at a word", () => {
    expect(parseItem({ description: "word ".repeat(500) })?.summary).toMatch(/^(word ){138}word…$/);
  });
});

describe("full text", () => {
  const fullText = renderParagraphs([...PARAGRAPHS, ...PARAGRAPHS]);

  function parseBody(html: string) {
    return parseItem({ "content:encoded": `<![CDATA[${html}]]>` })?.bodyText;
  }

  test("takes the body from the feed, without embeds", () => {
    const embeds = "<figure><figcaption>A bridge</figcaption></figure><video>No video</video>";
    expect(parseBody(embeds + fullText)).toBe(`${BODY_TEXT}\n\n${BODY_TEXT}`);
  });

  test.each(["Read full article", "The council added [&#8230;]", "Subscribe to keep reading."])(
    "takes no body from content that ends with %j",
    (ending) => {
      expect(parseBody(`${fullText}<p>${ending}</p>`)).toBeNull();
    },
  );

  test("takes no body from a short opening", () => {
    expect(parseBody(renderParagraphs(PARAGRAPHS.slice(0, 2)))).toBeNull();
  });
});
