// No phrase has inner spaces.

/** These add nothing to any query, since near places rank higher anyway. */
export const NEARBY_PHRASES = `nearme nearby nearest closest nearhere aroundme aroundhere closetome
  cercademí cercadeaquí cercano cercana cercanos cercanas
  prèsdemoi prèsdici prèsdechezmoi autourdemoi àproximité leplusproche laplusproche lesplusproches
  indernähe inmeinernähe inderumgebung
  vicinoame quivicino piùvicino piùvicina nellevicinanze neidintorni
  pertodemim pertodaqui próximo próxima próximos próximas
  indebuurt inmijnbuurt bijmijindebuurt dichtbij dichtstbijzijnde
  附近 附近的 我附近的 最近的 周边 周边的 周边の 周辺 周辺の 近く 近くの 付近 付近の 最寄りの
  근처 내근처 주변 내주변 가까운`.split(/\s+/);

/** These add nothing to a kind of place, but can be part of a name. */
export const FILLER_PHRASES =
  `best top good famous popular beautiful historic tourist find showme whereis tome
  cerca más mejores famosos turísticas turísticos
  proche proches meilleurs célèbres touristiques
  nächste nächster nächstes beste besten schöne schönste schönsten berühmte
  vicino vicina vicini vicine migliori famosi turistiche
  perto mais melhores
  mooiste bekende
  推荐 著名 旅游 おすすめ おすすめの 人气 人気 有名な 观光 観光
  추천 유명한 인기 관광`.split(/\s+/);
