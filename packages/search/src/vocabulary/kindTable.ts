import type { Category } from '@tour-guide/contracts';

/** What visitors call a type of place. Categories are coarser: a mosque and a church share one. */
export interface Kind {
  /** A place of this kind has one of these categories. Empty when it can have any. */
  categories: Category[];
  /** True when only its name tells that a place is of this kind. */
  needsName?: true;
  /** True when people also say it of any place of the category whose name states no kind. */
  isAssumed?: true;
  /** In the ten languages, English first, without inner spaces. A plural in -s needs no entry. */
  words: string[];
}

function listWords(text: string): string[] {
  return text.split(/\s+/);
}

export const KINDS: Kind[] = [
  {
    categories: [
      'landmark',
      'museum',
      'worship',
      'castle',
      'ruins',
      'monument',
      'square',
      'park',
      'viewpoint',
    ],
    words:
      listWords(`sight sightseeing attraction landmark pointofinterest pointsofinterest thingstodo thingstosee
      placestovisit historicsite quéver quéhacer atracciones lugaresdeinterés quevoir quefaire sitestouristiques sehenswürdigkeit
      sehenswürdigkeiten cosavedere attrazioni quefazer atrações pontosturísticos bezienswaardigheden
      景点 名胜 名所 观光地 観光地 观光スポット 観光スポット 명소 관광지 볼거리 가볼만한곳`),
  },
  {
    categories: ['worship'],
    words:
      listWords(`placeofworship placesofworship lugardeculto lugaresdeculto lieudeculte lieuxdeculte sakralbau
      luogodiculto luoghidiculto localdeculto locaisdeculto gebedshuis 宗教场所 寺社 종교시설`),
  },
  {
    categories: ['nature'],
    words:
      listWords(`nature mountain naturaleza montaña montagne natur berge natura montagna natureza montanha natuur 自然
      自然景观 자연`),
  },
  {
    categories: ['plaque'],
    words: listWords('plaque gedenktafel gedenktafeln targa targhe gedenkplaat 纪念牌 铭板 銘板 명판'),
  },
  {
    categories: ['museum'],
    words:
      listWords(`museum museen musea museo musei musée museu gallery galleries artgallery artgalleries galería
      galerie galerien galleria gallerie galerij 博物馆 博物館 美术馆 美術館 박물관 미술관`),
  },
  {
    categories: ['worship'],
    needsName: true,
    isAssumed: true,
    words:
      listWords(`church churches cathedral basilica chapel iglesia església catedral capilla église cathédrale
      basilique chapelle kirche kirchen kathedrale kapelle chiesa chiese cattedrale cappella igreja capela kerk kerken
      kathedraal kapel 教堂 大教堂 教会 大圣堂 大聖堂 성당 대성당 교회`),
  },
  {
    categories: ['worship'],
    needsName: true,
    isAssumed: true,
    words:
      listWords(`temple shrine templo santuario sanctuaire tempel schrein tempio templi 寺 お寺 寺院 寺庙 庙 神社
      神宫 神宮 사원 사찰 절 신사`),
  },
  {
    categories: ['worship'],
    needsName: true,
    words:
      listWords(`mosque masjid mezquita mosquée moschee moscheen moschea mesquita moskee moskeeën 清真寺 モスク
      모스크`),
  },
  {
    categories: ['worship'],
    needsName: true,
    words: listWords('synagogue sinagoga sinagoghe synagoge synagogen 犹太会堂 シナゴーグ 시나고그'),
  },
  {
    categories: ['castle'],
    words:
      listWords(`castle palace castillo palacio château châteaux palais schloss schlösser burg burgen palast
      castello castelli palazzo palazzi castelo kasteel kastelen paleis paleizen 城 お城 城堡 宫殿 宮殿 성 궁 궁전 궁궐 고궁`),
  },
  {
    categories: ['ruins'],
    words: listWords('ruin ruina ruine ruinen rovine 遗址 遗迹 遺跡 유적 유적지'),
  },
  {
    categories: ['monument'],
    words: listWords(
      `monument memorial monumento monumenti monumenten denkmal denkmäler 纪念碑 记念碑 記念碑 기념비 기념물`,
    ),
  },
  {
    categories: ['artwork', 'monument'],
    words:
      listWords(`statue statuen sculpture estatua escultura skulptur skulpturen statua scultura sculture standbeeld
      standbeelden 雕像 雕塑 铜像 銅像 雕刻 彫刻 동상 조각상`),
  },
  {
    categories: ['artwork'],
    words:
      listWords(`artwork publicart streetart obradearte obrasdearte œuvredart œuvresdart kunstwerk kunstwerke
      operadarte operedarte kunstwerken 艺术品 アート作品 예술작품`),
  },
  {
    categories: ['theater'],
    words: listWords('theater theatre opera oper teatro teatri schouwburg 剧院 剧场 劇場 극장 공연장'),
  },
  {
    categories: ['square'],
    words: listWords('square plaza place platz plätze piazza piazze praça plein pleinen 广场 広場 광장'),
  },
  {
    categories: ['market'],
    words: listWords('market mercado marché markt märkte markten mercato mercati 市场 市場 시장'),
  },
  {
    categories: ['bridge'],
    words: listWords('bridge puente pont brücke brücken ponte ponti brug bruggen 桥 桥梁 橋 다리'),
  },
  {
    categories: ['park'],
    words:
      listWords(`park parken garden parque parc parco parchi jardin jardines garten giardino giardini jardim tuin
      tuinen 公园 公園 花园 庭园 庭園 공원 정원`),
  },
  {
    categories: ['viewpoint'],
    words:
      listWords(`viewpoint view lookout overlook observationdeck mirador miradores pointdevue pointsdevue belvédère
      aussichtspunkt aussichtspunkte puntopanoramico puntipanoramici miradouro mirante uitzichtpunt uitzichtpunten
      uitkijkpunt uitkijkpunten 观景台 观景点 展望台 展望スポット 전망대 전망명소`),
  },
  {
    categories: [],
    needsName: true,
    words:
      listWords(`fountain fuente fontaine brunnen fontana fontane fonte chafariz fontein fonteinen 喷泉 喷水 噴水
      분수`),
  },
  {
    categories: [],
    needsName: true,
    words: listWords('tower torre torri turm türme toren 塔 タワー 탑 타워'),
  },
  {
    categories: [],
    needsName: true,
    words: listWords(`cemetery cemeteries cementerio cimetière friedhof friedhöfe cimitero cimiteri cemitério
      begraafplaats 公墓 墓地 묘지`),
  },
  {
    categories: [],
    needsName: true,
    words:
      listWords(`library libraries biblioteca biblioteche bibliothèque bibliothek bibliotheken bibliotheek 图书馆
      図書館 도서관`),
  },
  {
    categories: [],
    needsName: true,
    words: listWords(
      'beach beaches playa platja plage strand strände stranden spiaggia spiagge praia 海滩 ビーチ 해변',
    ),
  },
  {
    categories: [],
    needsName: true,
    words: listWords('zoo zoológico tierpark dierentuin 动物园 動物園 동물원'),
  },
  {
    categories: [],
    needsName: true,
    words: listWords('windmill molino moulin windmühle mulino moinho molen 风车 風車 풍차'),
  },
  {
    categories: [],
    needsName: true,
    words: listWords('lighthouse faro phare leuchtturm farol vuurtoren 灯塔 灯台 등대'),
  },
  {
    categories: [],
    needsName: true,
    words: listWords('waterfall cascada cascade wasserfall cascata cachoeira waterval 瀑布 滝 泷 폭포'),
  },
];
