import { screen, within } from "@testing-library/react-native";

import { makePackage } from "../../test-support/packages";
import { launchApp, setConnected, setUpApp, tap, type } from "../test-support/launchApp";
import { phone } from "../test-support/phone";

const city = {
  name: "Test City",
  utcOffsetMinutes: 540,
  phone: "044-200-2583",
  url: "https://city.example/waste",
};
const faqs = [
  {
    id: "moving",
    category: "Moving",
    question: "What do I do with furniture when I move?",
    answer: "Book it on ０４４－９３０－５３００ or at https://city.example/book <b>early</b>.",
    sortOrder: 2,
    wasteTypeIds: ["burnable", "bulky", "removed"],
    itemIds: ["sofa", "removed"],
  },
  {
    id: "typhoon",
    category: "Days",
    question: "What happens in a typhoon?",
    answer: "Keep waste indoors.",
    sortOrder: 3,
  },
  {
    id: "holidays",
    category: "Days",
    question: "Is waste collected on public holidays?",
    answer: "Yes, except over the new year.",
    sortOrder: 1,
    translations: { ja: { category: "収集日", question: "祝日も収集しますか", answer: "はい。" } },
  },
];

const button = (name) => screen.getByRole("button", { name });
const search = (query) => type(screen.getByTestId("faq-search"), query);
const shownIds = () =>
  screen.queryAllByTestId(/^faq-(?!search|dictionary)/).map(({ props }) => props.testID.slice(4));

async function openFaq(fields = {}) {
  await setUpApp(makePackage({ city, faqs, ...fields }));
  await tap(screen.getByTestId("tab-more"));
  await tap(button(/^(FAQ|よくある質問)$/));
}

async function followLink(path) {
  await setUpApp(makePackage({ city, faqs }));
  phone.initialUrl = `gomi-calendar://${path}`;
  await launchApp();
}

test("acceptance 9: the Guide and the FAQ show offline, with the offline bar", async () => {
  await setUpApp();
  await setConnected(false);
  await launchApp();

  await tap(screen.getByTestId("tab-guide"));
  await tap(screen.getByTestId("guide-cans"));
  expect(screen.getByText("Put Cans in a clear bag.")).toBeOnTheScreen();
  expect(screen.getByTestId("offline-bar")).toBeOnTheScreen();

  await tap(screen.getByTestId("tab-more"));
  await tap(button("FAQ"));
  await tap(screen.getByTestId("faq-holidays"));
  expect(screen.getByText("Yes, except over the new year.")).toBeOnTheScreen();
  expect(screen.getByText("Offline: showing content from Jan 4, 2027")).toBeOnTheScreen();
});

test("questions are grouped in sortOrder, narrowed by a chip, and expand on a tap", async () => {
  await openFaq();
  expect(shownIds()).toEqual(["holidays", "typhoon", "moving"]);
  await tap(button("Days"));
  expect(shownIds()).toEqual(["holidays", "typhoon"]);

  expect(screen.getByTestId("faq-typhoon")).toBeCollapsed();
  await tap(screen.getByTestId("faq-typhoon"));
  expect(screen.getByTestId("faq-typhoon")).toBeExpanded();
  expect(screen.getByText("Keep waste indoors.")).toBeOnTheScreen();
  expect(shownIds()).toEqual(["holidays", "typhoon"]);
  await tap(screen.getByTestId("faq-typhoon"));
  expect(screen.queryByText("Keep waste indoors.")).toBeNull();
});

test("a whole question brings its answer first, with the matching word marked", async () => {
  await openFaq();
  await search("Will you come during a typhoon?");
  expect(shownIds()[0]).toBe("typhoon");
  expect(screen.getByText("typhoon")).toHaveStyle({ backgroundColor: "#DCFCE7" });
  expect(button("Call the city")).toBeOnTheScreen();
  await search("");
  expect(shownIds()).toHaveLength(3);
});

test("a chip that hides the answer offers to search every category", async () => {
  await openFaq();
  await tap(button("Moving"));
  await search("typhoon");
  await tap(button("Search all categories"));
  expect(shownIds()).toEqual(["typhoon"]);
});

test("an answer's numbers, addresses, types and items can be acted on", async () => {
  await openFaq();
  await tap(screen.getByTestId("faq-moving"));
  for (const link of screen.getAllByRole("link")) await tap(link);
  expect(phone.openedUrls).toEqual(["tel:0449305300", "https://city.example/book"]);
  expect(screen.getByText(/<b>early<\/b>/)).toBeOnTheScreen();
  expect(screen.getByText("Next collection: Thu, Jan 7 · tomorrow")).toBeOnTheScreen();
  expect(screen.getByText("Book in advance")).toBeOnTheScreen();

  await tap(button("ソファ"));
  expect(screen.getByRole("heading", { name: "ソファ" })).toBeOnTheScreen();
});

test("a question about an item offers the dictionary's match", async () => {
  await openFaq();
  await search("空き缶はどう捨てればいいですか");
  const match = within(screen.getByTestId("faq-dictionary-match"));
  expect(match.getByText("空き缶")).toBeOnTheScreen();
  expect(match.getByText("Cans")).toBeOnTheScreen();
});

test("nonsense brings nothing but the city's phone and site", async () => {
  await openFaq();
  await search("zzqqxx");
  expect(shownIds()).toEqual([]);
  await tap(button("Call the city"));
  await tap(button("City website"));
  expect(phone.openedUrls).toEqual(["tel:0442002583", city.url]);
});

test("a city with no FAQs offers its phone", async () => {
  await openFaq({ faqs: [] });
  expect(screen.getByText("No questions published yet")).toBeOnTheScreen();
  expect(button("Call the city")).toBeOnTheScreen();
});

test("a link fills the search and opens its question", async () => {
  await followLink("faq?q=typhoon&id=typhoon");
  expect(screen.getByDisplayValue("typhoon")).toBeOnTheScreen();
  expect(shownIds()).toEqual(["typhoon"]);
  expect(screen.getByTestId("faq-typhoon")).toBeExpanded();
});

test("a link to a removed question shows the whole list", async () => {
  await followLink("faq?id=removed");
  expect(shownIds()).toHaveLength(3);
});

test("translated questions are shown and found, and share a category with the rest", async () => {
  phone.languageCode = "ja";
  await openFaq();
  await tap(button("収集日"));
  expect(shownIds()).toEqual(["holidays", "typhoon"]);
  await search("祝日");
  expect(button("祝日も収集しますか")).toBeOnTheScreen();
});
