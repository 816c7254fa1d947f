/**
 * The words that give an event's category away, in German and English. Case, accents, punctuation
 * and plural endings do not matter. A star stands for the rest of a compound: `*konzert` is also
 * "Orgelkonzert", and `jazz*` is also "Jazznacht".
 */
import type { Category, PlaceType } from '../vocabulary';

export interface Signs {
  /** Say what the event is. */
  sure: string;
  /** Mostly belong here, but give way to a sure word. */
  likely: string;
  /** In the name of a house that shows little else. */
  venues: string;
}

export const SIGNS: Record<Category, Signs> = {
  concert: {
    sure: `*konzert, konzert*, concert, *orchester, orchestra, *philharmoni*, *sinfoni*,
      *symphon*, livemusik, live musik, live music, liveband, *chor, *chöre, choir, bigband,
      big band, unplugged, tribute*, jam session, jamsession, liederabend, klavierabend, recital,
      rezital, kammermusik*, orgel*, *oratorium, requiem, *kantate, *quartett, quartet, *quintett,
      quintet, sextett, a cappella, serenade, *musikverein, *gesangverein, *kantorei, rudelsingen,
      mitsing*, abendmusik, blasmusik, evensong, coverband, singer songwriter, *orchestre,
      chorgemeinschaft, musikkorps, musikzug, tour 20*, record release, ep release, albumrelease,
      *gospel`,
    likely: `jazz*, *jazz, blues*, rock, *rock, pop, punk*, *metal, folk, soul, funk, swing,
      indie, reggae, rap, hardcore, klassik*, barock*, chanson*, schlager*, shanty*, music, *band,
      trio, duo, ensemble, live, tour, *tournee, support, special guest, album, song, *lieder,
      *singen, singt, *sänger, *sängerin, gesang*, piano*, pianist*, klavier*, gitarr*, guitar*,
      violin*, cello*, saxo*, trompete*, harfe*, flöte*, bläser*, brass, akusti*, acoustic,
      *klänge, klang*, melodie, sound, voices, bach, mozart, beethoven, brahms, vivaldi, schubert,
      händel, chopin, haydn, mahler, mendelssohn, schumann, tschaikowsky, dvorak, session, feat,
      guest, plays, spielt, jam, country, motette, sonate, vesper, matinee, chorus, singers,
      brothers, schütz, verdi, liszt, ravel, debussy, bruckner, *musik, musik*, *musiker,
      *musikerin, *album, vocals, schlagzeug*, drums, riffs, gospel*, boogie*`,
    venues: `*philharmonie, konzert*, concert, jazz*, musik*, music, *kirche, dom, basilika,
      *kapelle, abtei, rockhal, liveclub, live club, konservatorium, *musikschule`,
  },
  festival: {
    sure: `*festival, festival*, *fest, *festspiele, *kirmes, *kerb, *kerwe, *kirb, kirchweih,
      kirtag, jahrmarkt, rummel, weihnachtsmarkt, adventsmarkt, adventmarkt, christkind*,
      nikolausmarkt, ostermarkt, mittelaltermarkt, *spektakel, *umzug, kappensitzung,
      prunksitzung, christmas market, csd, wiesn, weihnachtszauber, wintermarkt, herbstmarkt,
      frühlingsmarkt, martinsmarkt, adventszauber, fête de la musique`,
    likely: `open air, openair, feuerwerk, karneval*, fasching*, fastnacht*, faasend*, fasend*,
      parade, maibaum*, osterfeuer, sonnwend*, martinsfeuer, weihnachtsdorf, winterzauber,
      *weihnacht, weihnachtsfeier, adventsfeier, adventskalender, lichter*, glühwein*, punsch,
      feuerwehrball, maskenball, tag der offenen tür`,
    venues: `festplatz, festwiese, festzelt, festgelände, kirmesplatz`,
  },
  sport: {
    sure: `sport, sport*, *sport, sportfest, fußball*, football, soccer, handball*, volleyball*,
      *volleyball, basketball*, *tennis, tennis*, badminton, *hockey, rugby, *marathon, *athlon,
      stadtlauf, volkslauf, firmenlauf, silvesterlauf, spendenlauf, crosslauf, waldlauf, citylauf,
      lauftreff, parkrun, running, *liga, heimspiel, spieltag, *regatta, *yoga, yoga*, pilates,
      zumba, fitness*, *fitness, workout, *gymnastik, *turnen, *schwimmen, klettern, bouldern,
      *radtour, radrennen, mountainbike*, walking, leichtathletik*, boxen, judo, karate, qigong,
      qi gong, tai chi, reitturnier, wrestling, *laufserie, boxing, eislauf*, *aerobic, aquafit*,
      *wanderung, rückenschule, feldenkrais, *wandertag`,
    likely: `*lauf, run, *turnier, *meisterschaft, *cup, *pokal, *rennen, *training, wander*,
      hike, hiking, bike*, kanu*, paddel*, rudern, segeln, skate*, golf*, kicken, kegeln, bowling,
      boule, joggen, laufen, fit, bewegung*, vs, fc, sv, tus, tsv, vfb, vfl, hsg, reiten, pferd,
      eisstock*, line dance, tanzkurs, seniorentanz*, meditation, kneipp*, radeln, fahrrad*`,
    venues: `*stadion, stadium, *schwimmbad, freibad, hallenbad, eishalle, tennis*, golf*,
      kletter*, fitness*, yoga*, *rasenplatz, *eisbahn, sportplatz, sportpark, sportanlage,
      sportzentrum`,
  },
  theatre: {
    sure: `*theater, theater*, theatre, schauspiel, *oper, opera, operette, *musical, musical*,
      *ballett, ballet, *kabarett*, cabaret, *comedy, comedy*, comedian, *komödie, tragödie,
      lustspiel, schwank, stand up, standup, impro, improv*, varieté*, *zirkus, circus, cirque,
      puppenspiel, kasper*, zaubershow, *revue, travestie*, burlesque, inszenierung, *märchen,
      krimidinner, dinnershow, *comedyshow, poetry slam, kleinkunst*, puppenbühne, marionette*,
      *aufführung`,
    likely: `*show, premiere, *aufführung, *stück, drama, regie, bühne*, satire, *slam, magie,
      magier, zauberer, zauberkunst, märchen*, shakespeare, molière, brecht, schiller, kleist,
      loriot, hamlet, faust, nussknacker, schwanensee, zauberflöte, aschenputtel, dornröschen,
      schneewittchen, rotkäppchen, rumpelstilzchen, froschkönig, hänsel, schneekönigin, pinocchio,
      hotzenplotz, pippi, romeo, antigone, woyzeck, carmen, figaro, traviata, fledermaus,
      performance, laugh, lachen, humor, *soloprogramm, bühnenprogramm, pointe, *schauspieler*,
      komik*`,
    venues: `*theater, theater*, theatre, *schauspiel*, *oper, opern*, *bühne, *kammerspiele,
      komödie, kabarett*, comedy*, varieté*, *spielhaus`,
  },
  nightlife: {
    sure: `*party, party*, parties, *disco, *disko, clubnacht, club night, clubnight, clubbing,
      rave, techno, dj, djane, ü30, ü40, ü50, tanznacht, tanz in den mai, afterhour, after hour,
      karaoke*, pub crawl, kneipentour, dancefloor, all night long, nachtleben, pubcrawl,
      *nighter, b2b, open decks, tanzbar, ü60, mädelsabend, ladies night, nachtschicht`,
    likely: `house, electro, elektro, trance, drum and bass, dnb, beats, bass, club, night,
      nights, after work, afterwork, 80er, 90er, 2000er, 80s, 90s, 2000s, dance, tanzen, salsa,
      latin, floor, lounge, cocktail*, feiern, w, pres, invites, vol, edition, groove*, vibes,
      hits, hip hop, hiphop, afro*, dancehall, reggaeton, *tronic, psytrance, goa, vinyl, *fete,
      elektronisch*, electronic, friday, saturday`,
    venues: `club, klub, *disco, diskothek, discothek, nachtclub, nightclub, lounge, bar`,
  },
  games: {
    sure: `*brettspiel*, gesellschaftsspiel, kartenspiel, rollenspiel, board game, boardgame*,
      game night, games night, *quiz, quiz*, bingo*, *bingo, schach, schachturnier, chess, *skat,
      skatturnier, skatabend, doppelkopf*, poker*, rommé, escape*, gaming, esport, e sport,
      lan party, pen and paper, pen paper, tabletop, dungeons, schnitzeljagd, *rallye, krimispiel,
      spiele*, lotto*, bridge, darts*, magic the gathering, pokemon, yu gi oh, warhammer,
      minecraft, lego, spielnachmittag, krimirallye, werwolf`,
    likely: `game, *rätsel*, schatzsuche, dart, billard, puzzle*, zocken, mario kart, catan,
      cards, spielen, spiel, kickerturnier, tischkicker`,
    venues: `spiele*, ludothek, escape*`,
  },
  food: {
    sure: `*weinprobe, bierprobe, *verkostung, *tasting, *brunch, *frühstück, breakfast, *buffet,
      kochkurs, backkurs, grillkurs, kochabend, street food, streetfood, food*, kulinari*, *menü,
      abendessen, mittagessen, heringsessen, fischessen, spargelessen, gänseessen, schlachtfest,
      barbecue, bbq, grillen, schwenken, heuriger, kochworkshop, *food`,
    likely: `*dinner, lunch, essen, kochen, backen, cooking, genuss*, gourmet*, schlemmer*, wein*,
      wine, bier*, beer, whisky*, gin, kaffee*, coffee, kuchen, pizza*, burger, sushi, tapas,
      pasta, käse*, schokolade*, grill*, picknick, picnic, frühschoppen, bauernmarkt, vegan*,
      taste, *schmaus, *küche, winzer*`,
    venues: `restaurant, ristorante, weingut, kochschule, vinothek`,
  },
  culture: {
    sure: `*ausstellung, ausstellung*, exhibition, vernissage, finissage, *lesung, liest, reading,
      *vortrag, *vorträge, lecture, *rundgang, *rundfahrt, guided tour, *museum, museum*, *kino,
      kino*, cinema, *film, film*, movie, omu, buchvorstellung, buchpremiere, literatur*,
      *diskussion, *gespräch, *führung, besichtigung, literari*, nachtwächter*, aquarell*,
      retrospektive, bilderbuch*, buchpräsentation`,
    likely: `kunst*, *kunst, art, malerei, gemälde, skulptur*, *fotografie*, photograph*,
      zeichnung, grafik*, installation, sammlung, galerie, atelier*, bilder, werke, geschichte,
      histori*, denkmal*, archäolog*, architektur, autor, autorin, roman, buch, bücher*, lyrik,
      gedicht, poesie, vorlese*, philosoph*, talk, *spaziergang, kultur, podcast, künstler*,
      *schau, jahrhundert, wissenschaft*, forschung, erinnerung, demokratie, exkursion, porträt*,
      portrait*, *geschichte, arbeiten von, maler, malerin, schriftsteller*, bibliothek,
      dokumentation, fsk, stadttour, gruseltour`,
    venues: `*museum, museum*, *galerie, gallery, kunst*, *bibliothek, *bücherei, bücherhalle,
      buchhandlung, literatur*, *kino, kino*, cinema, film*, lichtspiel*, *archiv, gedenkstätte,
      planetarium, sternwarte, atelier, *sammlung, weltkulturerbe, *geschicht*, institut`,
  },
  other: {
    sure: `*flohmarkt, trödel*, *basar, *börse, flea market, *gottesdienst, *andacht, blutspende*,
      *versammlung, *ratssitzung, *sprechstunde, *beratung, repair*, infoabend, infotag,
      selbsthilfe*, jobmesse, sprachcafé, gesprächskreis, gesprächsgruppe`,
    likely: `*seminar, *kurs, stammtisch, *tagung, kongress, meetup, networking, geburtstag*,
      birthday, *workshop, *treff, *gruppe, basteln, *werkstatt, gesundheit*, antik*, digital*,
      smartphone*, senioren*, *messe`,
    venues: `messe*`,
  },
};

/** What a listed place of each type mostly shows. */
export const USUAL_AT: Partial<Record<PlaceType, Category>> = {
  sports_field: 'sport',
  restaurant: 'food',
  cinema: 'culture',
  club: 'nightlife',
  bar: 'nightlife',
  theatre: 'theatre',
};

/** How a bill is written: "The Owls + Low Tide", "Low Tide (UK)". */
export const LINE_UP =
  /\p{L} \+ \p{L}|\((?:at|au|be|ca|ch|de|dk|es|fi|fr|gb|ie|it|nl|no|se|uk|usa?)\)/iu;

/** Words that only end like a sign: an "Einführung" is no guided tour, a "Transport" no sport. */
export const FALSE_FRIENDS = `Einführung, Durchführung, Entführung, Verführung, Vorführung, Transport,
  Manifest, Ablauf, Verlauf, Lebenslauf, Verband, Cooper, Developer, Aftershowparty, Afterparty, Release Show`;

/** A tour that meets at a church is no church concert. */
export const MEETING_POINT = /^\s*(?:treffpunkt|start|meeting point):/i;
