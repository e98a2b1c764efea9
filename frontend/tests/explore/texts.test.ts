import { expect, test, vi } from "vitest";
import { articleHtml } from "@/components/library/article_html";
import { amountOf } from "@/components/recipes/amounts";

vi.mock("expo-localization", () => ({}));

test.each([
    [0.25, "tsp", "¼ tsp"],
    [1.5, "tbsp", "1½ tbsp"],
    [0.5, "", "½"],
    [0.5, "clove", "½ clove"],
    [1.5, "slice", "1½ slices"],
    [2, "pinch", "2 pinches"],
    [1.5, "kg", "1.5 kg"],
    [1200, "ml", "1,200 ml"],
    [0.2, "cup", "0.2 cup"],
    [0, "to taste", "to taste"],
])("%f %j reads %j", (qty, unit, shown) => {
    expect(amountOf({ name: "", qty, unit })).toBe(shown);
});

test.each([
    ["## Why\n**Rest** works", "<h2>Why</h2>\n<p><strong>Rest</strong> works</p>"],
    ["<script>alert(1)</script>", "&lt;script&gt;alert(1)&lt;/script&gt;"],
    ['So <img src="x" alt="y">', "<p>So &lt;img src=&quot;x&quot; alt=&quot;y&quot;&gt;</p>"],
    ['![A <squat>](https://example.com/a.png "Title")', "<p>A &lt;squat&gt;</p>"],
    ["[More](https://example.com)", '<p><a href="https://example.com">More</a></p>'],
    ["[More](JavaScript:alert(1))", "<p><a>More</a></p>"],
    ["[More](data:text/html,x) [Out](/profile) <irc://x>", "<p><a>More</a> <a>Out</a> <a>irc://x</a></p>"],
])("the article %j is drawn from %j", (markdown, html) => {
    expect(articleHtml(markdown)).toBe(html);
});
