import { describe, expect, it } from "vitest";
import { extractFacts } from "../checkFacts";

const STORY = `A savage gale tore into Port Varne on Sunday night, plunging 4,200 homes into \
darkness. Winds hit 78 mph. Two people were injured.

“Every spare crew is out,” said Ines Delacorte. Delacorte expects repairs in Port Varne by Thursday.`;

describe("extractFacts", () => {
  it("lists the distinct facts of a story in reading order", () => {
    expect(extractFacts(STORY)).toEqual([
      { kind: "name", text: "Port Varne" },
      { kind: "date", text: "Sunday" },
      { kind: "number", text: "4,200 homes" },
      { kind: "number", text: "78 mph" },
      { kind: "number", text: "Two people" },
      { kind: "quote", text: "Every spare crew is out" },
      { kind: "name", text: "Ines Delacorte" },
      { kind: "date", text: "Thursday" },
    ]);
  });

  it.each([
    ["It killed at least 40 people.", "number", "at least 40 people"],
    ["They sent 12 fire engines.", "number", "12 fire engines"],
    ["It costs $9.99 a month.", "number", "$9.99 a month"],
    ["They won 4-1.", "number", "4-1"],
    ["Half a million people came.", "number", "Half a million people"],
    ["A 28-year-old spoke.", "number", "28-year-old"],
    ["It opened on Nov. 15, 2019.", "date", "Nov. 15, 2019"],
    ["It opened on 15 November.", "date", "15 November"],
    ["On May 5 workers met.", "date", "May 5"],
    ["It began at 10:39 a.m. there.", "date", "10:39 a.m."],
    ["It was the Bank of England.", "name", "Bank of England"],
    ["It was a Boeing 737.", "name", "Boeing 737"],
    ["It was COVID-19.", "name", "COVID-19"],
    ["They met Theresa May.", "name", "Theresa May"],
    ["In Austria an Austrian spoke.", "name", "Austria"],
    ['He said "Spain has 3 days".', "quote", "Spain has 3 days"],
  ])("reads %j as one %s, %j", (source, kind, text) => {
    expect(extractFacts(source)).toEqual([{ kind, text }]);
  });

  it.each([
    "",
    "Shocking Report Reveals Hospital Chaos",
    "Panic spread. It was CHAOS!",
    "See https://news.example/aB3cD9.",
  ])("finds no fact in %j", (source) => {
    expect(extractFacts(source)).toEqual([]);
  });
});
