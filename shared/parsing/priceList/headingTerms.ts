/**
 * Builds a pattern from space-separated terms, each matched as a whole word. `*` stands for the
 * rest of a compound word, and `_` for a space.
 */
export function compileTerms(terms: string): RegExp {
  const alternatives = terms
    .trim()
    .split(/\s+/)
    .map(term => term.replace(/\*/g, '[a-z]*').replace(/_/g, ' '));
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})(?: |$)`);
}

/** Normalised heading words in English and the common European languages. */
export const TERMS = {
  name: compileTerms(`*name *navn *namn *naam *nimi nimike nom nombre nome nazwa
    nazev *bezeichnung designation libelle benamning denominazione denominacion`),
  nameQualifier: compileTerms('long short full display english trade'),
  item: compileTerms(`products? items? articles? artikel artikeltext produkt
    produits? productos? prodott[oi] produto articol[oi] articulos? artigo vare
    vara tuote towar ingredients? title titel titulo titolo`),
  description: compileTerms(`desc descr* *omschrijving beschreibung beskrivning
    beskrivelse varetekst kuvaus opis concepto details`),
  drink:
    compileTerms(`wines? spirits? liquors? drinks? beers? beverages? bottles?
    label wein vins? vino getrank* boissons? bebidas? cuvee`),
  variant: compileTerms('expression flavou?r variety geschmack sabor'),
  brand: compileTerms('brand marke marque marca marchio merk varumarke marka'),
  producer: compileTerms(`producer produ[sc]ent* product(eur|or) produttore
    distillery winery hersteller*`),
  company: compileTerms(`vendor supplier distribut* producer produ[sc]ent*
    manufacturer importer hersteller* lieferant* fournisseur proveedor fornitore
    leveran* owner customer country region`),
  identifier: compileTerms(`*code *kod[ei]? *koodi cod codigo codice *nummer
    *number *numero *nr no id sku ref reference referencia plu status`),
  category: compileTerms(`*categor* cat *kategori* *type? tyyppi tipo tipologia
    *group *gruppe? *groep grupo gruppo *ryhma famil* famiglia class style
    department dept section soort sorte rayon`),
  barcode: compileTerms(`barcodes? bar_code ean* upc gtin gencod* apn strichcode
    streckkod stre[gk]kode streepjescode viivakoodi barr(e|es|as)`),
  currency: compileTerms(
    'currency ccy wahrung devise moneda divisa valuta valuutta moeda waluta',
  ),
  size: compileTerms(`*size vol *volum* volym *inhalt *inhoud in[dn]hold
    innehall conten* formato? capaci* *grosse groesse fullmenge *koko
    tilavuus storlek storrelse pojemnosc objem taille tamano centilisation`),
  weight: compileTerms('weight *gewicht poids peso vikt vekt grams? kg lbs?'),
  serving: compileTerms('pours? serves? servings? shots? portions? nips?'),
  attribute: compileTerms('attribute option'),
  unit: compileTerms(`units? uom u_m um einheit me unite unidad unita eenheid
    enhe[td] yksikko per sold_(by|as|in) measure`),
  strength: compileTerms(`abv a_b_v alc alk alco* alko* strength degres? deg
    grad[oi]?s? gradua* gradazione tav titre styrk[ae] volymprocent vol_% %_vol
    proof °`),
  proof: compileTerms('proof prf pf'),
  price:
    compileTerms(`*prices? *pris pris(inkl|exkl|ekskl)* *preise? prix precios? prezz[oi] *prijs *hinta
    cena preco costs? kosten kostnad cout cost[eo] custo tarif* listino pvp
    pvd pu p_u puht ek vk uvp rrp rsp msrp srp luc wholesale frontline inkoop`),
  /** These head a price only when the values look like money. */
  priceHint:
    compileTerms(`net nett netto neto gross brutto trade retail list rate
    each ht ttc ex exc excl exkl inc incl inkl amount importe [$£€] eur euros? gbp
    usd aud cad nzd chf sek nok dkk kr`),
  notPrice: compileTerms(`lit(er|re|ra|ro)* ltr lt grundpreis *jamfor* jmf kilo*
    (per|pro|par|por|al|au|je|price|cost|preis|prix|precio|prezzo|prijs|pris|eur|kr|[$£€])_(\\d+_)?(l|ml|cl|oz|kg|g)
    ounce oz shot serve serving pour glass nip measure per_drink rating score rank
    change diff* increase
    decrease *anderung variation variacion deposit crv pfand* pant pantti
    statiegeld consigne cauzione total* totaal* subtotal extended ext value gesamt*
    summ[ae] montant discount saving* rabatt remise descuento dto sconto korting
    margin marge markup profit gp date datum valid % preiseinheit weight gewicht`),
  pack: compileTerms(`cases? cs packs? pk cartons? ctn crate box outer karton*
    kiste* kasten* gebinde* ve vpe caisse colis cajas? carton[ei] ct cassa
    conf confezione doos* krat* omdoos colli kolli* kartong* lada kasse caixa
    dozen doz`),
  packCount: compileTerms(`colisage pcb bpc uxc imballo conditionnement cond cdt
    verpakking verpackung* forpackning* forp packing casepack packsize
    (containers?|bottles|cans)_per`),
  bottle: compileTerms(`bottles? btls? bt bott? single split flasche* fl einzel*
    stuck* bouteilles? btle col botellas? bottigli[ae] fles* flask* pullo* garrafa`),
  each: compileTerms(`unit each ea unitaire unite unitario unidad ud pu p_u puht luc
    stuk* styck* st stk pz`),
  stock: compileTerms(`stock on_hand par_level order* reorder min minimum moq
    *bestand lager* voorraad existencias giacenza inner pallet* palette layer sold
    counted total invent(ory|aire|ario)`),
  quantity:
    compileTerms(`qty quantity count par menge anzahl qte quantite cantidad
    quantita qta aantal antall? age year vintage jahrgang millesime`),
  amount: compileTerms('amount qty quantity menge quantite cantidad quantita'),
  tax: compileTerms(`vat gst wet tax duty excise mwst ust tva iva btw moms mva alv
    accis[ae]s? accijns droits`),
  nutrient: compileTerms('g_l kcal kj energ*'),
  purchasePrice:
    compileTerms(`costs? trade wholesale net nett netto* neto ex exc
    excl exkl ekskl ht puht ek einkauf* achat compra cost[eo] acquisto inkoop*
    inkop* buy* purchase your licensee luc sin zzgl ohne esclusa`),
  salePrice:
    compileTerms(`retail rrp rsp msrp srp uvp pvp sell* menu shelf gross
    brutto* inc incl inkl ttc vk verkauf* vente venta vendita verkoop* advies* con
    inclusa ivato promo* sale offer deal aktion* drink`),
  oldPrice:
    compileTerms(`old previous prev was last prior alte?r? ancien anterior
    precedente vecchio oude? gammalt? gammel compare`),
  newPrice: compileTerms(
    'new current neue?r? nouveau nuevo nuovo nieuwe? nytt?',
  ),
  kronor: compileTerms('*pris kr sek nok dkk czk kc'),
};
