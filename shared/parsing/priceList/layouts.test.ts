import { readPriceList } from '.';

const EXPECTED_GIN = { bottleMl: '700', price: '18.5', abv: '41.3' };

test.each(
  Object.entries({
    British:
      'Code,Product,Pack Size,ABV,Price inc VAT,Price ex VAT\nG1,Dry Gin,6 x 70cl,41.3%,£133.20,£111.00',
    American:
      'Item #,Vendor Name,Description,Pack/Size,Proof,Case Cost,Btl Cost,Price/oz\n10,Acme,Dry Gin,12/700ML,82.6,$210.00,$18.50,0.78',
    Australian:
      'Product Code,Product Description,Ctn Qty,Carton Price,LUC,WET\n1,Dry Gin 41.3% 700ML,12,$220.00,$18.50,29%',
    German:
      'Art.-Nr.;Artikelbezeichnung;Inhalt;Vol.%;VE;Preis/Ltr.;Preis/Fl. netto;Pfand\n1;Dry Gin;0,7;41,3;6;26,43 €;18,50 €;0,15 €',
    French:
      'Réf.;Désignation;Degré;Contenance (cl);PCB;Droits;P.U. HT;Prix TTC\nA1;Dry Gin;41,3°;70;6;5,40;18,500;28,68',
    Spanish:
      'Código;Artículo;Formato;Grado;Uds/Caja;Precio Caja;Dto. %\n1;Dry Gin;70 cl.;41,3º;6;111,00;5',
    Italian:
      'CODICE;DESCRIZIONE;U.M.;PZ X CT;PREZZO;IVA\n1;Dry Gin CL.70 41,3°;CT;6;111,00;22',
    Dutch:
      'Artikelnummer;Omschrijving;Inhoud;Eenheid;Alc. %;Adviesprijs;Prijs excl. btw\n1;Dry Gin;70;cl;41,3;€ 27,50;€ 18,50',
    Swedish:
      'Artnr\tBenämning\tVolym i ml\tAlkoholhalt\tPris per liter\tPris\n1\tDry Gin\t700.00\t41.30%\t26,43\t18,50 kr',
    Finnish:
      'Numero,Nimi,Valmistaja,Pullokoko,Litrahinta,Hinta,Sokeri g/l,Alkoholi-%\n1,Dry Gin,Acme,0.7 l,26.43,18.50,0,41.3',
    Hungarian: 'Termék;Kiszerelés;Szesz;Ár\nDry Gin;0,7 l;41,3%;18,50',
    'stock sheet':
      'Item,Supplier,Bottle (ml),ABV,Par,On hand,Cost per 25ml,Cost,Stock value,Sell price\nDry Gin,Acme,700,41.3,6,4.5,0.66,18.5,83.25,4.5',
    'two-row header':
      'Product,Size,ABV,Price,\n,,,Case,Bottle\nDry Gin,70cl,41.3,100,18.50',
    'brand column': 'Brand,Description,Size,ABV,Price\nDry,Gin,70cl,41.3,18.50',
    'qualified names':
      'Depot Name,Brand Name,Size,ABV,Price\nNorth,Dry Gin,70cl,41.3,18.50',
    subcategory:
      'ITEM_SUBCATEGORY_NAME,PRODUCT_LONG_NAME,Size,ABV,Price\nLondon,Dry Gin,70cl,41.3,18.50',
    'no header': 'Dry Gin\t700\t41.3\t18.50',
    'title rows':
      '\n"Acme, Ltd"\nPrice list,January\n\nName,Size,ABV,Price\nDry Gin,70cl,41.3,18.50',
    'delimiter hint':
      'sep=;\r\nID;Name;Size;ABV;Price\r\n1;Dry Gin;70cl;41,3;18,50\r\n',
  }),
)('reads the %s layout', (_, text) => {
  expect(readPriceList(Buffer.from(text)).products).toMatchObject([
    { ...EXPECTED_GIN, name: expect.stringMatching(/^Dry Gin/) },
  ]);
});
