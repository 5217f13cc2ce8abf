// Columns: name | kind | typical ABV | synonyms | brands | allergens. A blank kind is the name itself.

export const SYRUPS = `
Simple syrup | Sugar | 0 | simple, sugar syrup, cane syrup, gomme, gum syrup
Rich simple syrup | Sugar | 0 | rich syrup, rich simple, rich sugar syrup, simple syrup 2:1, sugar syrup 2:1
Demerara syrup | Sugar | 0 | demerara sugar syrup, demerara simple syrup, rich demerara syrup, brown sugar syrup
Honey syrup | Honey | 0 | honey mix, honey water
Honey-ginger syrup | Honey | 0
Agave syrup | | 0 | agave nectar | agave
Maple syrup | | 0
Ginger syrup | | 0
Cinnamon syrup | | 0
Vanilla syrup | | 0
Raspberry syrup | | 0
Passion fruit syrup | Passion fruit | 0
Pineapple syrup | | 0
Coconut syrup | Coconut | 0
Rose syrup | | 0
Grenadine | | 0 | pomegranate syrup
Orgeat | | 0 | almond syrup | | nuts
Lime cordial | | 0 | roses lime, lime juice cordial
Elderflower cordial | | 0 | elderflower syrup
`;

export const JUICES = `
Lime juice | Sour citrus | 0 | lime
Lemon juice | Sour citrus | 0 | lemon
Orange juice | | 0 | orange, oj
Blood orange juice | Orange juice | 0 | blood orange
Grapefruit juice | | 0 | grapefruit
Pineapple juice | | 0 | pineapple
Cranberry juice | | 0 | cranberry
Apple juice | | 0
Tomato juice | | 0
Sugar cane juice | | 0
Passion fruit purée | Passion fruit | 0 | passion fruit
Peach purée | | 0
`;

export const MIXERS = `
Soda water | | 0 | soda, club soda, sparkling water, seltzer, carbonated water | topo chico
Tonic water | | 0 | tonic
Ginger beer | Ginger soda | 0
Ginger ale | Ginger soda | 0
Cola | | 0 | coke | pepsi
Lemonade | | 0 | lemon lime soda, lemon soda | sprite, 7up
Grapefruit soda | | 0 | | ting, squirt
Orange soda | | 0
Cream soda | | 0
Root beer | | 0
Coconut water | | 0
Hot water | | 0 | boiling water
Coffee | | 0 | cold brew
Espresso | Coffee | 0
`;

export const GROCERIES = `
Water | | 0
Sugar | | 0
Sugar cube | Sugar | 0 | sugar cubes
Vanilla sugar | Sugar | 0
Honey | | 0
Marmalade | | 0 | orange marmalade
Cream | | 0 | | | milk
Ice cream | | 0 | | | milk
Milk | | 0 | | | milk
Plant milk | | 0 | oat milk, almond milk, soy milk, soya milk
Coconut cream | Coconut | 0 | | coco lopez
Coconut milk | Coconut | 0
Whole egg | Egg | 0 | egg, eggs | | egg
Egg yolk | Egg | 0 | egg yolks | | egg
Egg white | Foamer | 0 | egg whites | | egg
Aquafaba | Foamer | 0
Mint leaves | Mint | 0 | mint
Mint sprig | Mint | 0 | mint sprigs
Basil leaves | Basil | 0 | basil
Basil sprig | Basil | 0 | basil sprigs
Whole lime | Lime | 0 | limes
Lime wedge | Lime | 0 | lime wedges, lime wheel, lime slice
Whole lemon | Lemon | 0 | lemons
Lemon wedge | Lemon | 0 | lemon wedges
Lemon wheel | Lemon | 0 | lemon slice
Whole orange | Orange | 0 | oranges
Orange wheel | Orange | 0 | orange slice, orange wedge
Lemon peel | Lemon | 0 | lemon twist, lemon zest
Orange peel | Orange | 0 | orange twist, orange zest
Grapefruit peel | | 0 | grapefruit twist, grapefruit zest
Pineapple chunks | | 0 | pineapple wedge
Cocktail cherry | | 0 | cherry, cherries, maraschino cherry, maraschino cherries
Blackberries | | 0 | blackberry
Strawberries | | 0 | strawberry
Raspberries | | 0 | raspberry
Grapes | | 0 | grape
Cucumber | | 0
Ginger slice | | 0 | ginger
Chilli slice | | 0 | chilli, chili
Cloves | | 0 | clove
Coffee beans | | 0 | coffee bean, espresso beans
Salt | | 0
Celery salt | | 0 | | | celery
Saline solution | Salt | 0 | saline
Black pepper | | 0
Hot sauce | | 0 | | tabasco
Worcestershire sauce | | 0 | worcestershire | lea perrins | fish
Olive brine | | 0
Orange flower water | | 0 | orange blossom water
Rose water | | 0 | rosewater
Vanilla extract | | 0
`;
