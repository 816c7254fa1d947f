/** Made-up public events: each title, with what it is about. */
import type { Category, PlaceType } from '@debei/core/vocabulary';

interface Strand {
  venues: PlaceType[];
  starts: string[];
  hours: number;
  organiser: string;
  /** The first is weekly, and the second is the curator's pick. */
  titles: Record<string, string>;
}

export const PROGRAMME: Record<Category, Strand> = {
  concert: {
    venues: ['club', 'theatre'],
    starts: ['19:30', '20:00', '20:30'],
    hours: 3,
    organiser: 'Klangufer e. V.',
    titles: {
      'Offene Jamsession':
        'Schlagzeug und Verstärker stehen bereit. Bring dein Instrument mit oder hör einfach zu.',
      'Jazznacht am Fluss':
        'Drei Bands aus der Region, danach offene Bühne. Einlass eine Stunde vor Beginn.',
      'Die Grubenponys live': 'Indie-Rock mit Bläsern und dem neuen Album im Gepäck.',
      'Chansons über die Grenze':
        'Lieder auf Deutsch, Französisch und Platt, mit Akkordeon und Kontrabass.',
      'Streichquartett bei Kerzenlicht': 'Haydn, Ravel und eine Uraufführung. Freie Platzwahl.',
      'Kneipenchor zum Mitsingen': 'Zwei Songs, drei Stimmen, keine Vorkenntnisse.',
      'Blech & Bass': 'Elf Leute, viel Messing und kein einziger Stuhl im Saal.',
      'Newcomer-Abend': 'Vier junge Bands spielen je dreißig Minuten. Das Publikum stimmt ab.',
      'Soul im Saal': 'Klassiker der Sechziger mit großer Besetzung.',
    },
  },
  festival: {
    venues: ['other'],
    starts: ['16:00', '17:00', '18:00'],
    hours: 7,
    organiser: 'Festkomitee Saarbogen',
    titles: {
      Feierabendmarkt: 'Stände aus der Nachbarschaft, Musik und lange Tische.',
      'Lichterfest im Park': 'Tausend Laternen, Feuerkunst und heißer Viez.',
      'Straßenfest der Nachbarschaften': 'Jede Straße kocht, jeder Hof hat eine Bühne.',
      'Deutsch-französisches Sommer-wie-Winterfest der Partnerstädte mit großem Umzug':
        'Zwölf Partnerstädte stellen sich vor, bei jedem Wetter.',
      'Haldenklang Open Air': 'Zwei Bühnen mit Aussicht. Der Shuttlebus fährt ab Bahnhof.',
      'Festival der Straßenkunst': 'Akrobatik, Jonglage und Pflastermalerei. Der Hut geht rum.',
      Mittelalterspektakel: 'Handwerk, Gaukelei und ein Turnier am Nachmittag.',
      Kurzfilmtage: 'Vierzig Filme unter zehn Minuten, mit Publikumspreis.',
      Brunnenfest: 'Die Vereine laden ein: Kuchen, Kapelle, Kinderkarussell.',
    },
  },
  sport: {
    venues: ['sports_field'],
    starts: ['10:00', '15:30', '18:30'],
    hours: 2,
    organiser: 'SV Frischauf 09',
    titles: {
      'Lauftreff für alle': 'Fünf oder acht Kilometer im Plaudertempo. Niemand läuft allein.',
      'Derby der Kreisliga': 'Tabellenzweiter gegen Tabellendritter. Rostwurst in der Halbzeit.',
      'Volleyball-Mixed-Turnier': 'Komm als Team oder allein, wir losen zu.',
      'Bouldern für Neugierige': 'Einführung in kleinen Gruppen. Schuhe gibt es vor Ort.',
      'Boule-Meisterschaft': 'Doublette, vier Runden. Leihkugeln sind da.',
      'Yoga unter freiem Himmel': 'Bring eine Matte mit. Bei Regen gehen wir unters Dach.',
      'Radtour entlang der Saar': 'Vierzig flache Kilometer mit Einkehr.',
      'Tischtennis-Rundlauf': 'Wie auf dem Schulhof, nur mit Pokal.',
      'Streetball 3 gegen 3': 'Kurze Spiele, laute Musik, Anmeldung am Platz.',
    },
  },
  theatre: {
    venues: ['theatre'],
    starts: ['18:00', '19:30', '20:00'],
    hours: 2,
    organiser: 'Ensemble Rampenlicht',
    titles: {
      'Impro-Abend': 'Ihr ruft rein, wir spielen es. Jede Vorstellung ist eine Premiere.',
      'Der zerbrochne Krug': 'Kleists Lustspiel, verlegt in ein saarländisches Rathaus.',
      'Ein Sommernachtstraum': 'Shakespeare mit fünf Spielenden und zwanzig Rollen.',
      'Hauptsach gudd gess': 'Mundartkomödie um ein Erbe, einen Schwenker und drei Schwestern.',
      'Kabarett: Alles halb so wild': 'Der Rückblick auf ein Jahr, das noch gar nicht vorbei ist.',
      'Poetry Slam': 'Acht Texte, sechs Minuten, ihr seid die Jury.',
      Woyzeck: 'Büchners Fragment als Kammerspiel. Danach Gespräch mit dem Ensemble.',
      'Tanzabend: Schichtwechsel': 'Zeitgenössischer Tanz über Arbeit und Feierabend.',
      'Die Bremer Stadtmusikanten': 'Figurentheater für alle ab vier.',
    },
  },
  nightlife: {
    venues: ['club', 'bar'],
    starts: ['21:00', '22:00', '23:00'],
    hours: 6,
    organiser: 'Kollektiv Nachtfalter',
    titles: {
      'Salsa-Nacht': 'Erst eine Schnupperstunde, dann Tanz bis spät. Du brauchst keine Begleitung.',
      'Techno unter Tage': 'Zwei Floors, keine Fotos. Ab 18.',
      'Neunziger-Party': 'Eurodance, Britpop und alles, was du angeblich nie gehört hast.',
      'Karaoke bis zum Morgen': 'Zehntausend Lieder und ein gnädiges Publikum.',
      Semesterparty: 'Alle Fachschaften, eine Tanzfläche.',
      'Kopfhörer-Disco': 'Drei Kanäle, du entscheidest.',
      'Vinyl only': 'Funk, Disco und House von der Platte.',
      'Queer Dance Night': 'Pop, Show und Glitzer. Alle sind willkommen.',
      'Indie-Tanzcafé': 'Gitarren von früher und von letzter Woche.',
    },
  },
  games: {
    venues: ['bar'],
    starts: ['18:00', '19:00', '19:30'],
    hours: 4,
    organiser: 'Spielkreis Pöppel',
    titles: {
      'Offener Brettspielabend':
        'Zweihundert Spiele im Regal und Leute, die sie erklären. Komm gern allein.',
      Kneipenquiz: 'Sechs Runden, Teams bis sechs. Wer keins hat, bekommt eins.',
      'Doppelkopf-Turnier': 'Gespielt wird mit Neunen. Kleine Preise für alle Tische.',
      'Pen & Paper für Einsteiger':
        'Ein Abenteuer an einem Abend. Figuren und Würfel liegen bereit.',
      Blitzschach: 'Fünf Minuten pro Partie, sieben Runden.',
      'Retro-Konsolenabend': 'Röhrenfernseher, vier Controller, alte Rechnungen.',
      Kickerturnier: 'Die Doppel werden ausgelost.',
      'Krimispiel: Mord im Stollen': 'Alle bekommen eine Rolle, eine Person war es.',
      'Darts für alle': 'Lockere Runde mit Tipps vom Verein.',
    },
  },
  food: {
    venues: ['restaurant'],
    starts: ['11:00', '18:00', '19:00'],
    hours: 3,
    organiser: 'Tafelrunde Saar',
    titles: {
      'Stammtisch für Zugezogene': 'Neu im Saarland? Wir auch, oder wir waren es mal.',
      'Dibbelabbes-Kochkurs': 'Reiben, rühren, warten, essen. Mit Apfelmus.',
      'Weinprobe von der Obermosel': 'Sechs Weine, Brot und Käse.',
      'Lange Tafel': 'Drei Gänge an einem Tisch mit dreißig Unbekannten.',
      'Schwenker-Meisterschaft': 'Acht Teams am Dreibein, du probierst und wertest.',
      'Veganes Buffet': 'Saarländische Klassiker, ganz ohne Lyoner.',
      'Flammkuchen ohne Ende': 'Es kommt so lange Nachschub, bis du abwinkst.',
      'Käse aus drei Ländern': 'Eine Reise durch Lothringen, Luxemburg und den Bliesgau.',
      'Pasta-Werkstatt': 'Vom Mehlhaufen zum Teller in drei Stunden.',
    },
  },
  culture: {
    venues: ['cinema', 'other'],
    starts: ['16:00', '18:00', '20:15'],
    hours: 2,
    organiser: 'Kulturforum Dreiland',
    titles: {
      Überraschungsfilm: 'Welcher Film läuft, erfährst du, wenn das Licht ausgeht.',
      'Französischer Filmabend': 'Original mit Untertiteln, danach ein Glas im Foyer.',
      'Vernissage: Rost und Grün': 'Fotografien von Industrieorten, die sich die Natur zurückholt.',
      'Lesung: Grenzgänge': 'Erzählungen vom Leben zwischen zwei Sprachen.',
      'Stummfilm mit Klavier': 'Ein Klassiker von 1926, live begleitet.',
      'Führung mit Taschenlampe': 'Die Sammlung, wenn sonst niemand da ist.',
      'Zeichnen in der Stadt': 'Skizzenbuch einpacken, Hocker stellen wir.',
      'Science Slam': 'Forschung in zehn Minuten, verständlich und mit Applausometer.',
      Buchclub: 'Diesmal: dein liebstes Buch unter zweihundert Seiten.',
    },
  },
  other: {
    venues: ['other', 'bar'],
    starts: ['10:00', '14:00', '17:30'],
    hours: 3,
    organiser: 'Nachbarschaftswerk',
    titles: {
      'Sprachcafé Deutsch–Französisch': 'Alle zwanzig Minuten wechseln Sprache und Tisch.',
      Reparaturcafé: 'Toaster, Hose, Fahrrad: Wir versuchen es zusammen.',
      Hofflohmarkt: 'Sechzig Stände, keine Neuware.',
      Kleidertausch: 'Bring bis zu zehn Teile mit und nimm mit, was dir gefällt.',
      Pflanzenbörse: 'Ableger, Samen und guter Rat.',
      'Ufer aufräumen': 'Zangen und Säcke gibt es vor Ort, danach Suppe.',
      Fotospaziergang: 'Ein Thema, zwei Stunden, jede Kamera zählt.',
      Stricktreff: 'Für erste Maschen und den zwölften Pullover.',
      'Markt der Vereine': 'Dreißig Vereine zeigen, wo du mitmachen kannst.',
    },
  },
};
