// Columns: name | kind | typical ABV | synonyms | brands | allergens. A blank kind is the name itself.

export const SPIRITS = `
Gin | | 42 | dry gin, london dry, london dry gin | tanqueray, beefeater, bombay, gordons, hendricks, plymouth, sipsmith, botanist, roku, monkey 47, fords, citadelle
Old Tom gin | Gin | 41 | old tom
Navy-strength gin | Gin | 57 | navy gin
Genever | Gin | 38 | jenever
Vodka | | 40 | | absolut, smirnoff, ketel one, grey goose, belvedere, stolichnaya, stoli, titos, finlandia, reyka, wyborowa
Citrus vodka | Vodka | 40 | citron vodka, lemon vodka | absolut citron, ketel one citroen
Vanilla vodka | Vodka | 40 | | absolut vanilia, absolut vanilla
Rum | | 40 | ron, rhum
White rum | Rum | 40 | light rum, silver rum, ron blanco, blanco rum, white ron | bacardi, carta blanca, havana 3, havana club 3, plantation 3, planteray 3, el dorado 3, probitas
Gold rum | Rum | 40 | golden rum, amber rum | bacardi gold, bacardi carta oro, havana club especial, mount gay
Aged rum | Rum | 40 | anejo rum, ron anejo | havana 7, havana club 7, bacardi 8, bacardi ocho, diplomatico, zacapa, flor de cana, doorlys, santa teresa
Dark rum | Rum | 40 | black rum, blackstrap rum | goslings, myerss, myers
Jamaican rum | Rum | 43 | jamaica rum, gold jamaican rum, amber jamaican rum | appleton, smith cross, hampden, worthy park
Demerara rum | Rum | 40 | | el dorado, lemon hart
Overproof rum | Rum | 63 | 151 rum, overproof white rum | wray nephew
Spiced rum | Rum | 37.5 | | sailor jerry, kraken, captain morgan spiced, bacardi spiced
Rhum agricole | Rum | 50 | agricole | clement, rhum jm, neisson
Cachaça | Rum | 40 | | leblon, ypioca, sagatiba, novo fogo
Aguardiente | Rum | 40
Batavia arrack | Rum | 50 | arrack
Tequila | | 40 | | patron, don julio, olmeca, altos, espolon, el jimador, herradura, casamigos, cuervo, fortaleza, tapatio
Blanco tequila | Tequila | 40 | silver tequila, plata tequila, white tequila | patron silver, don julio blanco, altos plata, espolon blanco, ocho blanco
Reposado tequila | Tequila | 40 | reposado
Añejo tequila | Tequila | 40
Mezcal | | 45 | mescal, espadin | del maguey, montelobos, ilegal
Whiskey | | 40
Bourbon | Whiskey | 45 | bourbon whiskey, tennessee whiskey | buffalo trace, makers mark, woodford, bulleit, wild turkey, four roses, jim beam, evan williams, elijah craig, knob creek, jack daniels, old forester
Rye whiskey | Whiskey | 45 | rye | rittenhouse, overholt, whistlepig
Scotch whisky | Whiskey | 40 | scotch, single malt | johnnie walker, famous grouse, monkey shoulder, dewars, chivas, glenfiddich, glenlivet, glenmorangie, macallan
Islay whisky | Whiskey | 43 | islay, islay scotch whisky, islay single malt, peated whisky, peated scotch | laphroaig, lagavulin, ardbeg, caol ila, bowmore
Irish whiskey | Whiskey | 40 | | jameson, bushmills, tullamore, redbreast, teeling
Japanese whisky | Whiskey | 43 | | toki, nikka, hibiki, yamazaki
Cask-strength whiskey | Whiskey | 58 | cask proof whiskey
Brandy | | 40 | armagnac | metaxa
Cognac | Brandy | 40 | | hennessy, remy martin, courvoisier, martell, ferrand 1840
Apple brandy | Brandy | 40 | calvados, applejack | lairds
Pear brandy | | 40 | poire williams, pear eau de vie
Pisco | | 40 | | barsol
Grappa | | 40
Aquavit | | 42 | akvavit | linie
Absinthe | | 65 | absinth | pernod, la fee
Alcohol-free spirit | | 0 | | seedlip, lyres
`;

export const LIQUEURS = `
Campari | Bitter aperitivo | 25 | red bitter, bitter aperitivo, red bitter liqueur, campari bitters | martini bitter, luxardo bitter
Aperol | Bitter aperitivo | 11 | orange aperitivo
Gentian liqueur | Bitter aperitivo | 20 | gentiane | suze, salers, aveze
Amaro | | 28 | | ramazzotti, braulio, lucano
Averna | Amaro | 29
Amaro Montenegro | Amaro | 23 | montenegro
Amaro Nonino | Amaro | 35 | | nonino
Cynar | Amaro | 16.5
Fernet | Amaro | 39 | fernet branca
Jägermeister | Amaro | 35
Orange liqueur | | 40
Triple sec | Orange liqueur | 40 | | cointreau, combier
Orange curaçao | Orange liqueur | 40 | curacao, dry curacao
Grand Marnier | Orange liqueur | 40
Blue curaçao | | 21
Maraschino liqueur | | 32 | maraschino
Cherry liqueur | | 24 | cherry brandy | heering, cherry herring, sangue morlacco
Apricot liqueur | | 24 | apricot brandy, abricot
Peach liqueur | | 20 | peach schnapps, peach brandy, creme de peche | archers
Banana liqueur | | 25 | banane
Passion fruit liqueur | | 17 | | passoa
Crème de cassis | Berry liqueur | 18 | cassis, blackcurrant liqueur
Crème de mûre | Berry liqueur | 18 | mure, blackberry liqueur
Raspberry liqueur | Berry liqueur | 16.5 | framboise | chambord
Sloe gin | Berry liqueur | 26
Crème de cacao | | 24 | cacao liqueur, chocolate liqueur
White crème de cacao | Crème de cacao | 24 | white cacao
Dark crème de cacao | Crème de cacao | 24 | brown creme de cacao, dark cacao
Crème de menthe | | 24 | mint liqueur
White crème de menthe | Crème de menthe | 24
Green crème de menthe | Crème de menthe | 24
Crème de violette | | 20 | violette, violet liqueur
Coffee liqueur | | 20 | espresso liqueur | kahlua, tia maria, mr black, borghetti
Irish cream | | 17 | | baileys | milk
Amaretto | | 28 | | disaronno
Hazelnut liqueur | | 20 | | frangelico | nuts
Elderflower liqueur | | 20 | | st germain, saint germain
Green Chartreuse | Chartreuse | 55 | chartreuse, chartreuse verte
Yellow Chartreuse | Chartreuse | 43 | chartreuse jaune
Bénédictine | | 40
Drambuie | | 40
Galliano | | 42
Licor 43 | | 31
Melon liqueur | | 20 | | midori
Fruit cup | | 25 | | pimms
Falernum | | 11
Allspice dram | | 22.5 | pimento dram, allspice liqueur
Bergamot liqueur | | 20 | | italicus
Limoncello | | 28
Swedish punsch | | 26
Coconut rum | | 21 | coconut liqueur, malibu rum | malibu
Ginger liqueur | | 28 | | domaine de canton
`;

export const WINES = `
Vermouth | | 16 | | | sulphites
Sweet vermouth | Vermouth | 16 | red vermouth, rosso vermouth, rouge vermouth, italian vermouth | cocchi torino, martini rosso, cinzano rosso, carpano, antica formula, punt e mes, dolin rouge, martini rubino, noilly prat rouge | sulphites
Dry vermouth | Vermouth | 18 | french vermouth | noilly prat, dolin dry, martini extra dry, carpano dry | sulphites
Blanc vermouth | Vermouth | 16 | bianco vermouth, white vermouth | martini bianco, dolin blanc, carpano bianco, cinzano bianco | sulphites
Lillet Blanc | Aperitif wine | 17 | lillet | | sulphites
Lillet Rosé | Aperitif wine | 17 | | | sulphites
Cocchi Americano | Aperitif wine | 16.5 | | | sulphites
Sherry | | 17 | | | sulphites
Fino sherry | Sherry | 15 | fino, manzanilla | tio pepe | sulphites
Amontillado sherry | Sherry | 18 | amontillado | | sulphites
Palo cortado sherry | Sherry | 19 | palo cortado | | sulphites
Oloroso sherry | Sherry | 19 | oloroso | | sulphites
Pedro Ximénez sherry | Sherry | 16 | pedro ximenez, px | | sulphites
Cream sherry | Sherry | 17.5 | | bristol cream | sulphites
Madeira | | 19 | | | sulphites
Port | | 20 | porto | | sulphites
Tawny port | Port | 20 | red tawny port wine | | sulphites
Sparkling wine | | 12 | cava, cremant, sparkling white wine | | sulphites
Champagne | Sparkling wine | 12 | | moet, veuve clicquot, taittinger, bollinger | sulphites
Prosecco | Sparkling wine | 11 | | | sulphites
White wine | | 12 | sauvignon blanc, pinot grigio, chardonnay | | sulphites
Red wine | | 13.5 | malbec, shiraz, merlot | | sulphites
Rosé wine | | 12 | | | sulphites
Sake | | 15
`;

export const BITTERS = `
Aromatic bitters | Bitters | 44.7 | | angostura, ango
Orange bitters | Bitters | 28 | angostura orange | regans
Peychaud’s bitters | Bitters | 35 | peychauds, peychaud, creole bitters, peychauds aromatic bitters
Chocolate bitters | Bitters | 44 | mole bitters, cocoa bitters
Grapefruit bitters | Bitters | 44
`;
