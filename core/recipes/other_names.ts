/** Names and spellings that mean one food, in lower case. A search reads each as the first of its row. */
const SAME_FOODS = [
    ["aubergine", "eggplant"],
    ["beansprout", "bean sprout"],
    ["beef mince", "ground beef", "minced beef"],
    ["beetroot", "beet"],
    ["bicarbonate of soda", "baking soda"],
    ["black-eyed bean", "black-eyed pea", "black eyed pea"],
    ["butter bean", "lima bean"],
    ["caster sugar", "superfine sugar"],
    ["chestnut mushroom", "cremini mushroom", "cremini"],
    ["chicken mince", "ground chicken", "minced chicken"],
    ["chickpea", "garbanzo bean", "garbanzo"],
    ["chilli", "chili", "chile"],
    ["chilli flake", "red pepper flake"],
    ["coriander", "cilantro"],
    ["cornflour", "cornstarch", "corn starch"],
    ["courgette", "zucchini"],
    ["desiccated coconut", "shredded coconut"],
    ["double cream", "heavy cream"],
    ["fast-action yeast", "instant yeast"],
    ["fava bean", "broad bean"],
    ["fillet", "filet"],
    ["flaked almond", "sliced almond"],
    ["gram flour", "chickpea flour"],
    ["half", "halves"],
    ["icing sugar", "powdered sugar"],
    ["jacket potato", "baked potato"],
    ["lamb mince", "ground lamb", "minced lamb"],
    ["leaf", "leaves"],
    ["loaf", "loaves"],
    ["mangetout", "snow pea"],
    ["natural yoghurt", "plain yoghurt", "plain yogurt"],
    ["omelette", "omelet"],
    ["pak choi", "bok choy"],
    ["pepper", "bell pepper", "capsicum"],
    ["pitta", "pita"],
    ["plain flour", "all-purpose flour", "all purpose flour"],
    ["pork mince", "ground pork", "minced pork"],
    ["porridge", "oatmeal"],
    ["prawn", "shrimp"],
    ["rapeseed", "canola"],
    ["rocket", "arugula"],
    ["skimmed", "skim"],
    ["soured cream", "sour cream"],
    ["soy", "soya"],
    ["spring onion", "scallion", "green onion"],
    ["stock", "broth"],
    ["swede", "rutabaga"],
    ["tinned", "canned"],
    ["tomato puree", "tomato paste"],
    ["turkey mince", "ground turkey", "minced turkey"],
    ["wholemeal", "wholewheat", "whole wheat", "whole-wheat"],
    ["yoghurt", "yogurt"],
] as const;

const USUAL_NAMES = new Map<string, string>(
    SAME_FOODS.flatMap(([usual, ...others]) => [usual, ...others].map((name) => [name, usual] as const)),
);

// The longest first, so that "garbanzo bean" is taken whole.
const ANY_NAME = new RegExp(
    `\\b(${[...USUAL_NAMES.keys()].sort((a, b) => b.length - a.length).join("|")})(?:e?s)?\\b`,
    "g",
);

/** "zucchinis and yogurt" becomes "courgette and yoghurt". */
export function withUsualNames(text: string): string {
    return text.replace(ANY_NAME, (found, name: string) => USUAL_NAMES.get(name) ?? found);
}
